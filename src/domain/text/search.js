// NFD does not decompose these letters.
const ASCII_BY_LETTER = { ß: 'ss', ø: 'o', æ: 'ae', œ: 'oe', đ: 'd', ð: 'd', ł: 'l', þ: 'th' };

/** Returns `text` in lower case without diacritics. */
export function foldText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßøæœđðłþ]/g, (letter) => ASCII_BY_LETTER[letter]);
}

/** Returns `text` without case, diacritics or separators, for comparison with another search key. */
export function toSearchKey(text) {
  return foldText(text).replace(/[\s.,\-‐–—_*/'’"()+]/g, '');
}

/** Returns one searchable string for `values`. A newline keeps a query from matching across two of them. */
export function buildSearchText(values) {
  return values.filter(Boolean).map(toSearchKey).join('\n');
}

/** Returns the `entries` whose `searchText`, from `buildSearchText`, contains `query`. */
export function searchEntries(entries, query) {
  const queryKey = toSearchKey(query);
  return queryKey === '' ? entries : entries.filter((entry) => entry.searchText.includes(queryKey));
}

/** Returns a key for `compareKeys` that orders "Box 2" before "Box 10". `localeCompare` is slow on Hermes. */
export function toSortKey(text) {
  return foldText(text).replace(/\d+/g, (digits) => digits.padStart(8, '0'));
}

export function compareKeys(first, second) {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
