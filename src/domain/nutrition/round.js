// A feeding is what one horse gets at one feed time: { id, horse, slot, items, logIds }, with one log id per item.
import { isLiveRecord } from '../records/records';
import { toSortKey } from '../text/search';
import { getFeedLogId } from './schema';

/** Orders horses by stall, as the round is walked, and those without a stall last. */
export function getRoundSortKey({ stallName, name }) {
  return stallName ? `0${toSortKey(stallName)}\n${toSortKey(name)}` : `1${toSortKey(name)}`;
}

/** Returns one feeding per slot at which `horse` gets something. */
export function buildFeedings(horse, itemsBySlot, date) {
  return Object.entries(itemsBySlot)
    .filter(([, items]) => items.length > 0)
    .map(([slot, items]) => ({
      id: horse.id,
      horse,
      slot,
      items,
      logIds: items.map((item) => getFeedLogId(item.id, date)),
    }));
}

export function isFeedingComplete(feeding, logsById) {
  return feeding.logIds.every((logId) => isLiveRecord(logsById[logId]));
}
