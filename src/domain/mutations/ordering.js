import { memoizeByObject } from '../memoize';
import { getIntendedRecord } from '../records/changes';
import { COLLECTIONS } from '../records/collections';

/** By convention a field whose name ends in "Id" or "Ids" refers to other records. */
function listReferencedIds(change) {
  return Object.entries(getIntendedRecord(change))
    .filter(([field, value]) => /Ids?$/.test(field) && value !== null)
    .flatMap(([, value]) => value);
}

function listWrittenIds(change) {
  const lockKey = COLLECTIONS[change.collection].getLockKey?.(getIntendedRecord(change));
  return lockKey ? [change.id, lockKey] : [change.id];
}

const getRecordIds = memoizeByObject(({ changes }) => ({
  writtenIds: changes.flatMap(listWrittenIds),
  referencedIds: changes.flatMap(listReferencedIds),
}));

/**
 * Yields the `mutations` that wait for no earlier one. Two mutations keep their order when one writes
 * a record that the other writes or refers to.
 */
export function* iterateUnblockedMutations(mutations) {
  const earlierWrittenIds = new Set();
  const earlierReferencedIds = new Set();
  for (const mutation of mutations) {
    const { writtenIds, referencedIds } = getRecordIds(mutation);
    const isBlocked =
      writtenIds.some((id) => earlierWrittenIds.has(id) || earlierReferencedIds.has(id)) ||
      referencedIds.some((id) => earlierWrittenIds.has(id));
    if (!isBlocked) {
      yield mutation;
    }
    writtenIds.forEach((id) => earlierWrittenIds.add(id));
    referencedIds.forEach((id) => earlierReferencedIds.add(id));
  }
}
