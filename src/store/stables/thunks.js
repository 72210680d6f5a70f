import isEqual from 'fast-deep-equal';
import { UserFacingError } from '../../domain/errors';
import { describeAccessLoss } from '../../domain/stables/accessChanges';
import { getCachePrefix } from '../persistence/storageKeys';
import { selectMemberships, selectStableId, selectStables, selectUserId } from '../session/selectors';
import { setNewStableName } from '../slices/runtime';
import { setAccessNotice, setMemberships, switchStable } from '../slices/session';
import { clearViewState } from '../slices/viewState';
import { selectOwnedStables } from './selectors';

export function createStable({ name, timeZone }) {
  return async (dispatch, getState, { callFunction }) => {
    if (selectOwnedStables(getState()).some((stable) => stable.name === name)) {
      throw new UserFacingError(`You already have a stable called ${name}.`);
    }
    // The listeners can open the new stable before the function has returned its id.
    dispatch(setNewStableName(name));
    const { stableId } = await callFunction('createStable', { name, timeZone });
    dispatch(switchStable(stableId));
  };
}

export function updateStable({ name, timeZone }) {
  return (_dispatch, getState, { database }) => {
    const path = `stables/${selectStableId(getState())}`;
    return database.runTransaction(async (transaction) =>
      transaction.updateDocument(path, { name, timeZone }),
    );
  };
}

/** Calls the function `functionName` with `parameters` and the `stableId` of the open stable. */
export function callForOpenStable(functionName, parameters) {
  return (_dispatch, getState, { callFunction }) =>
    callFunction(functionName, { stableId: selectStableId(getState()), ...parameters });
}

export function leaveStable() {
  return callForOpenStable('leaveStable');
}

export function deleteStable() {
  return callForOpenStable('deleteStable');
}

/** An unchanged membership keeps its identity, because a new one restarts the stable's listeners. */
function indexActiveMemberships(memberDocuments, previousMemberships) {
  const entries = memberDocuments
    .filter(({ status }) => status === 'active')
    .map(({ stableId, userId, role, sharedHorseIds }) => {
      const membership = { stableId, userId, role, sharedHorseIds };
      const previousMembership = previousMemberships[stableId];
      return [stableId, isEqual(membership, previousMembership) ? previousMembership : membership];
    });
  return Object.fromEntries(entries);
}

/** Stores the user's `memberDocuments`, explains any lost access, and purges the stables that they left. */
export function receiveMemberships(memberDocuments) {
  return async (dispatch, getState, { mediaFiles, stateStorage }) => {
    const state = getState();
    const previousMemberships = selectMemberships(state) ?? {};
    const memberships = indexActiveMemberships(memberDocuments, previousMemberships);
    if (isEqual(memberships, selectMemberships(state))) {
      return;
    }
    dispatch(setMemberships(memberships));

    for (const [stableId, previousMembership] of Object.entries(previousMemberships)) {
      const membership = memberships[stableId];
      const stableName = selectStables(state)[stableId]?.name ?? 'that stable';
      const notice = describeAccessLoss({ previousMembership, membership, stableName });
      if (notice) {
        dispatch(setAccessNotice(notice));
        mediaFiles.clearImageCache();
      }
      if (!membership) {
        dispatch(clearViewState(stableId));
      }
      // The cache of the open stable is in the store, where `restrictCache` prunes it.
      if (notice && stableId !== selectStableId(getState())) {
        await stateStorage.removePrefix(getCachePrefix({ userId: selectUserId(state), stableId }));
      }
    }
  };
}
