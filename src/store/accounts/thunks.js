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
  return async (dispatch, _getState, { auth, callFunction, socialSignIn }) => {
    await auth.reauthenticate(credentials);
    if (credentials.providerId === 'apple.com') {
      const tokens = {
        authorizationCode: credentials.authorizationCode,
        firebaseIdToken: await auth.getIdToken(),
      };
      // A failure must not prevent the deletion. The user can also revoke the access in their Apple account.
      await socialSignIn.revokeAppleAccess(tokens).catch(() => {});
    }
    await callFunction('deleteAccount');
    await dispatch(signOut());
  };
}
