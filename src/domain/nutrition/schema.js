import { z } from 'zod';
import {
  dateSchema,
  flagSchema,
  idSchema,
  instantSchema,
  makeEnum,
  makeOptional,
  optionalTextSchema,
} from '../records/fieldSchemas';

export const FEED_SLOT_LABELS = { morning: 'Morning', midday: 'Midday', evening: 'Evening', night: 'Night' };
export const FEED_SLOTS = Object.keys(FEED_SLOT_LABELS);
export const FEED_KIND_LABELS = { feed: 'Feed', supplement: 'Supplement' };
export const FEED_UNIT_LABELS = {
  kg: 'kg',
  g: 'g',
  l: 'L',
  ml: 'ml',
  scoop: 'scoop',
  lb: 'lb',
  quart: 'quart',
  flake: 'flake',
};

// A log copies these fields, so editing the plan never rewrites history.
const rationSchema = z.object({
  horseId: idSchema,
  slot: makeEnum(FEED_SLOT_LABELS),
  kind: makeEnum(FEED_KIND_LABELS).default('feed'),
  product: z.string(),
  amount: z.number().positive(),
  unit: makeEnum(FEED_UNIT_LABELS),
  isMedication: flagSchema,
});

export const feedPlanItemSchema = rationSchema.extend({
  startDate: dateSchema,
  endDate: makeOptional(dateSchema),
  instructions: optionalTextSchema,
});

export const feedLogSchema = rationSchema.extend({
  feedPlanItemId: idSchema,
  date: dateSchema,
  givenBy: idSchema,
  givenAt: instantSchema,
});

/** One log per item and date: a second create, on any phone, writes to the same document. */
export function getFeedLogId(feedPlanItemId, date) {
  return `${feedPlanItemId}_${date}`;
}
