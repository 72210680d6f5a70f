import { getSharedHorseScope } from '../records/scopes';
import { getShortName } from '../text/format';
import { DAY_MS, toClockTime } from '../time/calendar';
import { formatQuantity } from './amount';
import {
  FEED_KIND_LABELS,
  FEED_SLOT_LABELS,
  FEED_UNIT_LABELS,
  feedLogSchema,
  feedPlanItemSchema,
} from './schema';

const RATION_DISPLAY_FIELDS = {
  horseId: { label: 'Horse', collection: 'horses' },
  slot: { label: 'Feed time', valueLabels: FEED_SLOT_LABELS },
  product: { label: 'Product' },
  amount: { label: 'Amount', formatValue: (_amount, ration) => formatQuantity(ration) },
};

function describeDuplicateLog(log, { userId, timeZone, getRecordTitle }) {
  if (log.givenBy === userId) {
    return null;
  }
  const authorName = getShortName(getRecordTitle('members', log.givenBy));
  const horseName = getRecordTitle('horses', log.horseId);
  const clockTime = toClockTime(log.givenAt, timeZone);
  return `${authorName} had already given ${log.product} to ${horseName} at ${clockTime}. ${horseName} may have had it twice.`;
}

export const feedPlanItems = {
  schema: feedPlanItemSchema,
  getScope: getSharedHorseScope,
  tombstoneFields: ['horseId'],
  partitionField: 'horseId',
  getDependentFields: (item) => (item.isMedication && item.kind === 'feed' ? { kind: 'supplement' } : {}),
  getTitle: (item) => item.product,
  displayFields: {
    ...RATION_DISPLAY_FIELDS,
    unit: { label: 'Unit', valueLabels: FEED_UNIT_LABELS },
    kind: { label: 'Kind', valueLabels: FEED_KIND_LABELS },
    isMedication: { label: 'Medication' },
    startDate: { label: 'First day' },
    endDate: { label: 'Last day' },
    instructions: { label: 'Instructions' },
  },
};

export const feedLogs = {
  schema: feedLogSchema,
  getScope: getSharedHorseScope,
  tombstoneFields: ['horseId', 'feedPlanItemId', 'date', 'givenBy'],
  partitionField: 'horseId',
  window: { durationMs: 2 * DAY_MS, getFilters: (startAt) => [['givenAt', '>=', startAt]] },
  hasDeterministicIds: true,
  describeDuplicate: describeDuplicateLog,
  getTitle: (log) => log.product,
  displayFields: { ...RATION_DISPLAY_FIELDS, givenAt: { label: 'Ticked' } },
};
