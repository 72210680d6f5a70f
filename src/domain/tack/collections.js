import { getSharedHorseScope } from '../records/scopes';
import { TACK_TYPE_LABELS, tackItemSchema } from './schema';

export const tackItems = {
  schema: tackItemSchema,
  getScope: getSharedHorseScope,
  tombstoneFields: ['horseId'],
  partitionField: 'horseId',
  getTitle: (tackItem) => tackItem.description,
  displayFields: {
    type: { label: 'Type', valueLabels: TACK_TYPE_LABELS },
    description: { label: 'Description' },
    size: { label: 'Size' },
  },
};
