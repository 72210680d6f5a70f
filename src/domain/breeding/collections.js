import { getSharedHorseScope } from '../records/scopes';
import { formatDate } from '../time/format';
import {
  describeInvalidTransition,
  describeObsoleteEmbryoChange,
  enforceCycleInvariants,
  enforceEventInvariants,
} from './invariants';
import {
  BREEDING_EVENT_LABELS,
  BREEDING_METHOD_LABELS,
  breedingCycleSchema,
  breedingEventSchema,
  CYCLE_STATUS_LABELS,
  EMBRYO_STATUS_LABELS,
  embryoSchema,
} from './schema';

export const breedingCycles = {
  schema: breedingCycleSchema,
  getScope: (membership) => getSharedHorseScope(membership, ['mareId']),
  tombstoneFields: ['mareId'],
  partitionField: 'mareId',
  getLockKey: (cycle) => `mareLocks/${cycle.mareId}`,
  enforceInvariants: enforceCycleInvariants,
  describeObsoleteChange: ({ changedFields }, cycle) =>
    describeInvalidTransition(cycle.status, changedFields.status ?? cycle.status),
  getTitle: () => 'this breeding cycle',
  displayFields: {
    mareId: { label: 'Mare', collection: 'horses' },
    stallionName: { label: 'Stallion' },
    method: { label: 'Method', valueLabels: BREEDING_METHOD_LABELS },
    startDate: { label: 'Start date' },
    status: { label: 'Status', valueLabels: CYCLE_STATUS_LABELS },
  },
};

export const breedingEvents = {
  schema: breedingEventSchema,
  getScope: (membership) => getSharedHorseScope(membership, ['mareId']),
  tombstoneFields: ['mareId', 'cycleId'],
  partitionField: 'mareId',
  hasDeterministicIds: true,
  enforceInvariants: enforceEventInvariants,
  describeDuplicate: (event) => `Someone had already recorded this, with the date ${formatDate(event.date)}.`,
  getTitle: () => 'this breeding event',
  displayFields: {
    type: { label: 'Event', valueLabels: BREEDING_EVENT_LABELS },
    date: { label: 'Date' },
    notes: { label: 'Notes' },
  },
};

export const embryos = {
  schema: embryoSchema,
  getScope: (membership) => getSharedHorseScope(membership, ['donorMareId', 'recipientMareId']),
  tombstoneFields: ['donorMareId', 'recipientMareId'],
  describeObsoleteChange: describeObsoleteEmbryoChange,
  getTitle: (embryo) => embryo.label,
  displayFields: {
    label: { label: 'Embryo' },
    donorMareName: { label: 'Donor' },
    sireName: { label: 'Sire' },
    ageDays: { label: 'Age in days' },
    status: { label: 'Embryo status', valueLabels: EMBRYO_STATUS_LABELS },
  },
};
