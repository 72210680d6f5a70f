import { getSharedHorseScope } from '../records/scopes';
import { DAY_MS } from '../time/calendar';
import { feedLogSchema, feedPlanItemSchema } from './schema';

export const feedPlanItems = {
  schema: feedPlanItemSchema,
  getScope: getSharedHorseScope,
  tombstoneFields: ['horseId'],
  partitionField: 'horseId',
  getTitle: (item) => item.product,
};

export const feedLogs = {
  schema: feedLogSchema,
  getScope: getSharedHorseScope,
  tombstoneFields: ['horseId', 'feedPlanItemId', 'date', 'givenBy'],
  partitionField: 'horseId',
  window: { durationMs: 2 * DAY_MS, getFilters: (startAt) => [['givenAt', '>=', startAt]] },
  hasDeterministicIds: true,
  getTitle: (log) => log.product,
};
