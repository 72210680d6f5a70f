import { compareKeys } from './text/search';

/** Returns a copy of `items` in ascending order of `getKey(item)`, which runs once per item. */
export function sortByKey(items, getKey) {
  const keys = items.map((item) => getKey(item));
  return [...keys.keys()]
    .sort((first, second) => compareKeys(keys[first], keys[second]))
    .map((index) => items[index]);
}

/**
 * Returns a function that sorts a copy of a list by `compare`. It first tries the permutation of its previous
 * call, which takes linear time after an edit that left the order alone.
 */
export function createSorter(compare) {
  let permutation = [];
  const permuteItems = (items) => permutation.map((index) => items[index]);
  const isSorted = (items) =>
    items.every((item, index) => index === 0 || compare(items[index - 1], item) <= 0);

  return (items) => {
    const permutedItems = permuteItems(items);
    if (permutation.length === items.length && isSorted(permutedItems)) {
      return permutedItems;
    }
    permutation = [...items.keys()].sort((first, second) => compare(items[first], items[second]));
    return permuteItems(items);
  };
}

/** Without a JIT this is several times faster than `lists.flat()`. */
export function concatLists(lists) {
  return [].concat(...lists);
}

/** Returns a Map from each `getKey(item)` to its items, in the order of `items`. */
export function groupByKey(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
}

export function splitIntoChunks(items, chunkSize) {
  const chunkCount = Math.ceil(items.length / chunkSize);
  return Array.from({ length: chunkCount }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Returns `items` without `item` if it is present, and with it appended otherwise. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
