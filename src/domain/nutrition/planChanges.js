import { buildCreate, buildDelete, buildUpdate } from '../records/changes';
import { addCalendarDays } from '../time/calendar';
import { getProductKey, hasItemEnded } from './plan';

/** Returns the changes that give `horseId` the item `fields` at each of `slots`. One of them reuses `baseRecord`. */
export function buildItemChanges({ baseRecord, horseId, slots, fields, createId }) {
  const reusedSlot = baseRecord && (slots.includes(baseRecord.slot) ? baseRecord.slot : slots[0]);
  return slots.map((slot) =>
    slot === reusedSlot
      ? buildUpdate('feedPlanItems', baseRecord, { ...fields, slot })
      : buildCreate('feedPlanItems', createId(), { ...fields, horseId, slot }),
  );
}

/** Medication is prescribed for one horse, so copying a plan neither copies nor replaces it. */
export function listCopyableItems(items, startDate) {
  return items.filter((item) => !item.isMedication && !hasItemEnded(item, startDate));
}

function buildEndDateChange(item, endDate) {
  return item.startDate > endDate
    ? buildDelete('feedPlanItems', item)
    : buildUpdate('feedPlanItems', item, { endDate });
}

function isSameProductAndSlot(first, second) {
  return first.slot === second.slot && getProductKey(first) === getProductKey(second);
}

/**
 * Returns the changes that give `horseId` the plan `sourceItems` from `startDate`. With `isReplacing`, its
 * `targetItems` end the day before. Otherwise they stay, and a product that it has at that feed time is skipped.
 */
export function buildPlanCopyChanges({
  sourceItems,
  targetItems,
  horseId,
  startDate,
  isReplacing,
  createId,
}) {
  const replacedItems = isReplacing ? listCopyableItems(targetItems, startDate) : [];
  const keptItems = targetItems.filter(
    (item) => !hasItemEnded(item, startDate) && !replacedItems.includes(item),
  );
  const copies = listCopyableItems(sourceItems, startDate)
    .filter((item) => !keptItems.some((keptItem) => isSameProductAndSlot(keptItem, item)))
    .map((item) => ({
      ...item,
      horseId,
      startDate: item.startDate > startDate ? item.startDate : startDate,
    }));
  return [
    ...copies.map((fields) => buildCreate('feedPlanItems', createId(), fields)),
    ...replacedItems.map((item) => buildEndDateChange(item, addCalendarDays(startDate, -1))),
  ];
}
