import { buildSearchText, foldText, toSortKey } from '../text/search';

export const EMPTY_HORSE_FILTERS = { sex: null, status: null, tag: null };

/** Precomputes what sorting, searching and filtering need from `horse`. */
export function buildHorseEntry(horse) {
  // The id keeps the keys of equal names distinct.
  const sortKey = `${toSortKey(horse.name)}\n${horse.id}`;
  return {
    horse,
    sortKey,
    initial: /^[a-z]/.test(sortKey) ? sortKey[0].toUpperCase() : '#',
    tagKeys: horse.tags.map(foldText),
    searchText: buildSearchText([
      horse.name,
      horse.microchip,
      horse.sireName,
      horse.damName,
      horse.damsireName,
      ...horse.registrationNumbers.map(({ number }) => number),
      ...horse.tags,
    ]),
  };
}

export function filterHorseEntries(entries, { sex, status, tag }) {
  if (!sex && !status && !tag) {
    return entries;
  }
  const tagKey = tag && foldText(tag);
  return entries.filter(
    ({ horse, tagKeys }) =>
      (!sex || horse.sex === sex) &&
      (!status || horse.status === status) &&
      (!tag || tagKeys.includes(tagKey)),
  );
}
