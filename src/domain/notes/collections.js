import { getSharedHorseScope } from '../records/scopes';
import { noteSchema } from './schema';

export const notes = {
  schema: noteSchema,
  getScope: getSharedHorseScope,
  tombstoneFields: ['horseId', 'authorId'],
  partitionField: 'horseId',
  getTitle: () => 'this note',
  displayFields: { text: { label: 'Note' }, pinned: { label: 'Pinned' }, isAlert: { label: 'Alert' } },
};
