import { getSharedHorseScope } from '../records/scopes';
import { mediaSchema } from './schema';

export const media = {
  schema: mediaSchema,
  getScope: getSharedHorseScope,
  tombstoneFields: ['scope', 'horseId', 'authorId'],
  partitionField: 'scope',
  getTitle: ({ kind }) => `this ${kind}`,
};
