import { createSelector } from '@reduxjs/toolkit';
import { sortByKey } from '../../domain/arrays';
import { FORMER_MEMBER_NAME } from '../../domain/team/schema';
import { toSortKey } from '../../domain/text/search';
import { selectRecord, selectRecords } from '../records/selectors';

export const selectMember = (state, userId) => selectRecord(state, 'members', userId);

export const selectMemberName = (state, userId) =>
  selectMember(state, userId)?.displayName ?? FORMER_MEMBER_NAME;

export const selectActiveMembers = createSelector([(state) => selectRecords(state, 'members')], (members) =>
  sortByKey(
    members.filter(({ status }) => status === 'active'),
    ({ displayName }) => toSortKey(displayName),
  ),
);
