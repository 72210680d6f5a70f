import { getSharedHorseScope } from '../records/scopes';
import { breedingCycleSchema, breedingEventSchema, embryoSchema } from './schema';

export const breedingCycles = {
  schema: breedingCycleSchema,
  getScope: (membership) => getSharedHorseScope(membership, ['mareId']),
  tombstoneFields: ['mareId'],
  partitionField: 'mareId',
  getTitle: () => 'this breeding cycle',
};

export const breedingEvents = {
  schema: breedingEventSchema,
  getScope: (membership) => getSharedHorseScope(membership, ['mareId']),
  tombstoneFields: ['mareId', 'cycleId'],
  partitionField: 'mareId',
  getTitle: () => 'this breeding event',
};

export const embryos = {
  schema: embryoSchema,
  getScope: (membership) => getSharedHorseScope(membership, ['donorMareId', 'recipientMareId']),
  tombstoneFields: ['donorMareId', 'recipientMareId'],
  getTitle: (embryo) => embryo.label,
};
