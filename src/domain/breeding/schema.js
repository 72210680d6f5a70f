import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  instantSchema,
  makeEnum,
  optionalIdSchema,
  optionalTextSchema,
} from '../records/fieldSchemas';

export const BREEDING_METHOD_LABELS = { natural: 'Natural', ai: 'AI', embryoTransfer: 'Embryo transfer' };
export const CYCLE_STATUS_LABELS = {
  open: 'Open',
  pregnant: 'In foal',
  foaled: 'Foaled',
  failed: 'Failed',
  closed: 'Closed',
};
export const EMBRYO_STATUS_LABELS = { stored: 'Stored', transferred: 'Transferred', lost: 'Lost' };
export const BREEDING_EVENT_LABELS = {
  insemination: 'Insemination',
  scan: 'Scan',
  pregnancyConfirmed: 'Pregnancy confirmed',
  embryoFlushed: 'Embryo flushed',
  embryoTransferred: 'Embryo transferred',
  foaled: 'Foaled',
  failed: 'Failed',
};

// While a cycle has one of these statuses, `mareLocks/{mareId}` holds `{ cycleId }`.
export const ACTIVE_CYCLE_STATUSES = ['open', 'pregnant'];

export const DEFAULT_EMBRYO_AGE_DAYS = 7;

// A name beside a horse id is a copy, for a reader with whom that horse is not shared.
export const breedingCycleSchema = z.object({
  mareId: idSchema,
  stallionId: optionalIdSchema,
  stallionName: optionalTextSchema,
  method: makeEnum(BREEDING_METHOD_LABELS),
  sourceEmbryoId: optionalIdSchema,
  startDate: dateSchema,
  status: makeEnum(CYCLE_STATUS_LABELS).default('open'),
});

export const breedingEventSchema = z.object({
  cycleId: idSchema,
  mareId: idSchema,
  type: makeEnum(BREEDING_EVENT_LABELS),
  date: dateSchema,
  notes: optionalTextSchema,
  createdAt: instantSchema,
});

export const embryoSchema = z.object({
  cycleId: optionalIdSchema,
  flushEventId: optionalIdSchema,
  donorMareId: optionalIdSchema,
  donorMareName: optionalTextSchema,
  sireId: optionalIdSchema,
  sireName: optionalTextSchema,
  label: z.string(),
  ageDays: z.int().default(DEFAULT_EMBRYO_AGE_DAYS),
  status: makeEnum(EMBRYO_STATUS_LABELS).default('stored'),
  recipientMareId: optionalIdSchema,
  transferCycleId: optionalIdSchema,
});
