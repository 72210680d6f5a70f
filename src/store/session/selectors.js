import { getAccessKey } from '../../domain/records/retention';
import { isOwner, isStaff } from '../../domain/team/roles';

export const selectIsRehydrated = (state) => state._persist.rehydrated;
export const selectIsOnline = (state) => state.runtime.isOnline;

export const selectUser = (state) => state.session.user;
export const selectUserId = (state) => state.session.user?.id ?? null;
export const selectExpiredEmail = (state) => state.session.expiredEmail;
export const selectAccessNotice = (state) => state.session.accessNotice;

export const selectMemberships = (state) => state.session.memberships;
export const selectStables = (state) => state.session.stables;
export const selectStableId = (state) => state.session.activeStableId;
export const selectStable = (state) => selectStables(state)[selectStableId(state)];
export const selectIsNewStable = (state) => selectStable(state)?.name === state.runtime.newStableName;
export const selectTimeZone = (state) => selectStable(state)?.timeZone ?? 'UTC';
export const selectMembership = (state) => selectMemberships(state)?.[selectStableId(state)];
export const selectIsOwner = (state) => isOwner(selectMembership(state));
export const selectIsStaff = (state) => isStaff(selectMembership(state));

/** Returns the user's id while requests can be sent in their name, and null otherwise. */
export function selectConnectedUserId(state) {
  const userId = selectUserId(state);
  return selectIsOnline(state) && state.runtime.authenticatedUserId === userId ? userId : null;
}

/** Returns the active membership once its stable's cache is in the store. */
export function selectOpenMembership(state) {
  return state.records.stableId === selectStableId(state) ? selectMembership(state) : undefined;
}

/** Returns the active membership once the cache holds only what it may read. */
export function selectRestrictedMembership(state) {
  const membership = selectOpenMembership(state);
  return membership && getAccessKey(membership) === state.records.accessKey ? membership : undefined;
}

/** Returns "signedOut", "loading", "noStable" or "ready". */
export function selectSessionStatus(state) {
  if (!selectUser(state)) {
    return 'signedOut';
  }
  if (selectMemberships(state) && !selectStableId(state)) {
    return 'noStable';
  }
  return selectOpenMembership(state) && selectStable(state) ? 'ready' : 'loading';
}
