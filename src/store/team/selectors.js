import { createSelector } from '@reduxjs/toolkit';
import { sortByKey } from '../../domain/arrays';
import { FORMER_MEMBER_NAME } from '../../domain/team/schema';
import { formatCount, joinNames } from '../../domain/text/format';
import { toSortKey } from '../../domain/text/search';
import { selectRecord, selectRecords } from '../records/selectors';

const MAX_NAMED_HORSES = 3;

export const selectMember = (state, userId) => selectRecord(state, 'members', userId);

export const selectMemberName = (state, userId) =>
  selectMember(state, userId)?.displayName ?? FORMER_MEMBER_NAME;

export const selectActiveMembers = createSelector([(state) => selectRecords(state, 'members')], (members) =>
  sortByKey(
    members.filter(({ status }) => status === 'active'),
    ({ displayName }) => toSortKey(displayName),
  ),
);

/** Returns the stable's pending invitations. The list is empty for anyone but the owner. */
export const selectSentInvitations = createSelector(
  [(state) => selectRecords(state, 'invitations')],
  (invitations) => sortByKey(invitations, ({ inviteEmail }) => inviteEmail),
);

/** Returns "Bella and Ember", "12 horses" or "no horses" for the `horseIds` that still exist. */
export function selectSharedHorsesText(state, horseIds) {
  const names = horseIds.map((horseId) => selectRecord(state, 'horses', horseId)?.name).filter(Boolean);
  return names.length > MAX_NAMED_HORSES
    ? formatCount(names.length, 'horse')
    : joinNames(names) || 'no horses';
}
