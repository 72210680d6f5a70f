import { selectUserId } from '../session/selectors';
import { removeInvitation, setInvitations } from '../slices/inbox';
import { switchStable } from '../slices/session';

/** Fetches the invitations that the user has received. Resolves to `{ invitations, needsVerification }`. */
export function refreshInvitations() {
  return async (dispatch, getState, { auth, callFunction }) => {
    const userId = selectUserId(getState());
    let result = await callFunction('listInvites');
    // An ID token reports the address as unverified until it is renewed.
    if (result.needsVerification && (await auth.refreshVerification())) {
      result = await callFunction('listInvites');
    }
    if (selectUserId(getState()) === userId) {
      dispatch(setInvitations(result));
    }
    return result;
  };
}

export function acceptInvitation(stableId) {
  return async (dispatch, _getState, { callFunction }) => {
    await callFunction('acceptInvite', { stableId });
    dispatch(switchStable(stableId));
    dispatch(removeInvitation(stableId));
  };
}

export function declineInvitation(stableId) {
  return async (dispatch, _getState, { callFunction }) => {
    await callFunction('declineInvite', { stableId });
    dispatch(removeInvitation(stableId));
  };
}
