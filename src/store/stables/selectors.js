import { createSelector } from '@reduxjs/toolkit';
import { sortByKey } from '../../domain/arrays';
import { isOwner } from '../../domain/team/roles';
import { toSortKey } from '../../domain/text/search';
import { selectMemberships, selectStableId, selectStables } from '../session/selectors';

/** Returns the user's stables in name order, each with the user's `role` in it. */
export const selectUserStables = createSelector([selectStables, selectMemberships], (stables, memberships) =>
  sortByKey(
    Object.values(stables).map((stable) => ({ ...stable, role: memberships[stable.id].role })),
    ({ name }) => toSortKey(name),
  ),
);

export const selectOwnedStables = createSelector([selectUserStables], (stables) => stables.filter(isOwner));

/** Returns the name of `stableId`, unless that is the open stable. */
export function selectOtherStableName(state, stableId) {
  return stableId === selectStableId(state) ? null : selectStables(state)[stableId]?.name;
}
