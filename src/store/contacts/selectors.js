import { createSelector } from '@reduxjs/toolkit';
import { buildContactEntry, sortContactEntries } from '../../domain/contacts/search';
import { memoizeByObject } from '../../domain/memoize';
import { selectRecord, selectRecords } from '../records/selectors';

const getContactEntry = memoizeByObject(buildContactEntry);

export const selectContact = (state, contactId) => selectRecord(state, 'contacts', contactId);
export const selectContacts = (state) => selectRecords(state, 'contacts');

/** Returns each contact with its search keys, in name order. */
export const selectContactEntries = createSelector([selectContacts], (contacts) =>
  sortContactEntries(contacts.map(getContactEntry)),
);

export const selectHorseContacts = createSelector(
  [selectContactEntries, (_state, horseId) => horseId],
  (entries, horseId) =>
    entries.map(({ contact }) => contact).filter(({ horseIds }) => horseIds.includes(horseId)),
);
