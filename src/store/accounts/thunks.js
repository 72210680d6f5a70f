import { selectUserId } from '../session/selectors';
import { signOut } from '../session/thunks';

/** A trigger copies the new name to the user's memberships. */
export function updateProfile({ displayName }) {
  return (_dispatch, getState, { database }) => {
    const path = `users/${selectUserId(getState())}`;
    return database.runTransaction(async (transaction) => transaction.updateDocument(path, { displayName }));
  };
}

/** The server requires a recent sign-in, which `credentials` provide. */
export function deleteAccount(credentials) {
  return async (dispatch, _getState, { auth, callFunction }) => {
    await auth.reauthenticate(credentials);
    await callFunction('deleteAccount');
    await dispatch(signOut());
  };
}
