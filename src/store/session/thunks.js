import { PROVIDER_LABELS, SIGN_IN_OFFLINE_MESSAGE } from '../../domain/accounts/providers';
import { UserFacingError } from '../../domain/errors';
import { clearLocalMedia } from '../media/thunks';
import { removePushToken } from '../notifications/thunks';
import { getStablesPrefix, getUserPrefix } from '../persistence/storageKeys';
import { setNotifications } from '../slices/inbox';
import { endSession, startSession } from '../slices/session';
import { selectIsOnline, selectUser, selectUserId } from './selectors';

/** Returns the User document of `authUser`, and creates it on their first sign-in. */
function ensureProfile(database, authUser) {
  return database.runTransaction(async (transaction) => {
    const path = `users/${authUser.id}`;
    const storedProfile = await transaction.getDocument(path);
    if (storedProfile) {
      return storedProfile;
    }
    const { id, displayName, email } = authUser;
    const profile = { authSubject: id, displayName, email };
    transaction.setDocument(path, profile, { serverTimeFields: ['createdAt'] });
    return profile;
  });
}

/** Opens the app for `authUser`, who has just signed in, with any queue that they left on this phone. */
function openSession(authUser) {
  return async (dispatch, _getState, { database, stateStorage }) => {
    const { displayName } = await ensureProfile(database, authUser);
    const userSlices = await stateStorage.readUserSlices(authUser.id);
    dispatch(startSession({ user: { ...authUser, displayName }, userSlices }));
  };
}

/** Opens the sign-in of `providerId`, and resolves to the `credentials` that it issues. */
export function requestSocialCredentials(providerId) {
  return async (_dispatch, getState, { socialSignIn }) => {
    if (!selectIsOnline(getState())) {
      throw new UserFacingError(SIGN_IN_OFFLINE_MESSAGE);
    }
    const credentials = await socialSignIn.requestCredentials(providerId);
    if (!credentials) {
      throw new UserFacingError(`Sign-in with ${PROVIDER_LABELS[providerId]} was cancelled.`);
    }
    return credentials;
  };
}

export function signIn(credentials) {
  return async (dispatch, _getState, { auth }) => dispatch(openSession(await auth.signIn(credentials)));
}

export function signUp(account) {
  return async (dispatch, _getState, { auth }) => dispatch(openSession(await auth.signUp(account)));
}

/** Signs out and removes all of the user's data from the phone, including unsent edits. */
export function signOut() {
  return async (dispatch, getState, { auth, documents, stateStorage, flushState }) => {
    const userId = selectUserId(getState());
    await dispatch(removePushToken());
    const mediaRemoval = dispatch(clearLocalMedia());
    dispatch(endSession({ expiredEmail: null }));
    await Promise.all([
      mediaRemoval,
      stateStorage.removePrefix(getUserPrefix(userId)),
      flushState(),
      auth.signOut(),
      documents.removeSharedFiles(),
    ]);
  };
}

/** Ends a session that Firebase Auth no longer accepts. The cache is removed and the queue is kept. */
export function expireSession() {
  return async (dispatch, getState, { stateStorage, flushState }) => {
    const { id, email } = selectUser(getState());
    dispatch(setNotifications(null));
    flushState();
    dispatch(endSession({ expiredEmail: email }));
    await stateStorage.removePrefix(getStablesPrefix(id));
  };
}
