import { sortByKey } from '../arrays';
import { buildSearchText, toSortKey } from '../text/search';

/** Returns `{ id, contact, sortKey, searchText }`, so that a search keystroke normalises only the query. */
export function buildContactEntry(contact) {
  const { id, name, company, phone, email } = contact;
  return {
    id,
    contact,
    sortKey: toSortKey(name),
    searchText: buildSearchText([name, company, phone, email]),
  };
}

export function sortContactEntries(entries) {
  return sortByKey(entries, ({ sortKey }) => sortKey);
}
