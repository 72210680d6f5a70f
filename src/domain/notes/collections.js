import { getSharedHorseScope } from '../records/scopes';
import { getDependentNoteFields } from './notes';
import { noteSchema } from './schema';

export const notes = {
  schema: noteSchema,
  getScope: getSharedHorseScope,
  tombstoneFields: ['horseId', 'authorId'],
  partitionField: 'horseId',
  getDependentFields: getDependentNoteFields,
  getTitle: () => 'this note',
  displayFields: { text: { label: 'Note' }, pinned: { label: 'Pinned' }, isAlert: { label: 'Alert' } },
};
