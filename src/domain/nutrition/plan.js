import { sortByKey } from '../arrays';
import { foldText } from '../text/search';
import { formatShortDate } from '../time/format';
import { FEED_SLOTS } from './schema';

export function hasItemEnded(item, date) {
  return item.endDate !== null && item.endDate < date;
}

export function isItemActive(item, date) {
  return item.startDate <= date && !hasItemEnded(item, date);
}

/** Returns plan items or logs in the order of a bucket: feed, supplements, then medication, each by name. */
export function sortRations(rations) {
  return sortByKey(
    rations,
    ({ slot, kind, isMedication, product, id }) =>
      `${FEED_SLOTS.indexOf(slot)} ${kind} ${Number(isMedication)} ${product.toLowerCase()} ${id}`,
  );
}

/** Returns an object with the sorted `rations` of each slot. */
export function groupBySlot(rations) {
  const sortedRations = sortRations(rations);
  return Object.fromEntries(
    FEED_SLOTS.map((slot) => [slot, sortedRations.filter((ration) => ration.slot === slot)]),
  );
}

/** Returns "Until 15 Jan", "Last day today", "From 12 Jan" or "Ended 3 Jan", and null for an open-ended item. */
export function formatItemPeriod({ startDate, endDate }, today) {
  const endText = endDate && formatShortDate(endDate, today);
  if (startDate > today) {
    const startText = formatShortDate(startDate, today);
    return endText ? `${startText} to ${endText}` : `From ${startText}`;
  }
  if (endDate === today) {
    return 'Last day today';
  }
  return endText && `${endDate < today ? 'Ended' : 'Until'} ${endText}`;
}

/** Spellings that differ only in case or accents are one product. */
export function getProductKey({ product }) {
  return foldText(product);
}
