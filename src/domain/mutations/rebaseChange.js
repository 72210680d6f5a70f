import isEqual from 'fast-deep-equal';
import { getContent } from '../records/records';

function includesElement(list, element) {
  return list.some((other) => isEqual(other, element));
}

function mergeLists({ base, mine, theirs }) {
  const isRemovedByThem = (element) => includesElement(base, element) && !includesElement(theirs, element);
  const isAddedByThem = (element) => !includesElement(base, element) && !includesElement(mine, element);
  return [...mine.filter((element) => !isRemovedByThem(element)), ...theirs.filter(isAddedByThem)];
}

function mergeMaps({ base, mine, theirs }) {
  const entries = Object.keys({ ...theirs, ...mine }).map((key) => [
    key,
    isEqual(mine[key], base[key]) ? theirs[key] : mine[key],
  ]);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

function mergeValues(versions) {
  const values = Object.values(versions);
  if (values.every(Array.isArray)) {
    return mergeLists(versions);
  }
  if (values.every((value) => value !== null && typeof value === 'object')) {
    return mergeMaps(versions);
  }
  return versions.mine;
}

/**
 * Returns `change` based on `theirRecord`, for "Keep mine". Scalar fields overwrite theirs, while lists
 * and maps receive only the additions and removals that `change` made.
 */
export function rebaseChange(change, theirRecord) {
  const mergedEntries = Object.entries(change.changedFields).map(([field, mine]) => [
    field,
    mergeValues({ base: change.baseRecord[field], mine, theirs: theirRecord[field] }),
  ]);
  return {
    ...change,
    baseVersion: theirRecord.version,
    baseRecord: getContent(theirRecord),
    changedFields: Object.fromEntries(mergedEntries),
  };
}
