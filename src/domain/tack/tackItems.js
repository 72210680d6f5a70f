import { sortByKey } from '../arrays';
import { toSortKey } from '../text/search';
import { TACK_TYPE_LABELS } from './schema';

const TACK_TYPES = Object.keys(TACK_TYPE_LABELS);

function getTackKey({ type, description, size }) {
  return toSortKey(`${TACK_TYPES.indexOf(type)}\n${description}\n${size ?? ''}`);
}

/** Orders `tackItems` by type, from saddle to other, and then by description. */
export function sortTackItems(tackItems) {
  return sortByKey(tackItems, getTackKey);
}

/** Returns the type, description and size of each of `sourceItems` that `existingItems` lacks. */
export function listTackCopies(sourceItems, existingItems) {
  const existingKeys = new Set(existingItems.map(getTackKey));
  return sourceItems
    .filter((tackItem) => !existingKeys.has(getTackKey(tackItem)))
    .map(({ type, description, size }) => ({ type, description, size }));
}
