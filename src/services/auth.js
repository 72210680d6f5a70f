import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCredential,
  signOut,
  updateProfile,
} from 'firebase/auth';
import { toDisplayName } from '../domain/accounts/displayName';
import { SIGN_IN_OFFLINE_MESSAGE } from '../domain/accounts/providers';
import { UserFacingError } from '../domain/errors';

const MISMATCH_MESSAGE = 'That email and password don’t match.';
const MESSAGE_BY_ERROR_CODE = {
  'auth/invalid-credential': MISMATCH_MESSAGE,
  'auth/wrong-password': MISMATCH_MESSAGE,
  'auth/user-not-found': MISMATCH_MESSAGE,
  'auth/invalid-email': 'That doesn’t look like an email address.',
  'auth/email-already-in-use': 'There’s already an account with this email. Sign in instead.',
  'auth/account-exists-with-different-credential':
    'There’s already an account with this email. Sign in the way you did before.',
  'auth/user-mismatch': 'That’s a different account from the one you’re signed in to.',
  'auth/weak-password': 'Choose a longer password.',
  'auth/user-disabled': 'This account has been disabled.',
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes and try again.',
  'auth/network-request-failed': SIGN_IN_OFFLINE_MESSAGE,
};

function throwUserFacingError(error) {
  const message = MESSAGE_BY_ERROR_CODE[error.code];
  throw message ? new UserFacingError(message, { code: error.code, cause: error }) : error;
}

function toFirebaseCredential({ providerId, idToken, rawNonce, email, password }) {
  switch (providerId) {
    case 'google.com':
      return GoogleAuthProvider.credential(idToken);
    case 'apple.com':
      return new OAuthProvider(providerId).credential({ idToken, rawNonce });
    default:
      return EmailAuthProvider.credential(email, password);
  }
}

function toAuthUser({ uid, email, providerData }, name) {
  return {
    id: uid,
    email,
    displayName: toDisplayName(name, email),
    providerIds: providerData.map(({ providerId }) => providerId),
  };
}

/**
 * Returns the Firebase Authentication adapter. A user is `{ id, email, displayName, providerIds }`.
 * `credentials` are `{ email, password }`, or the result of `socialSignIn.requestCredentials`.
 */
export function createAuth(firebaseAuth) {
  return {
    getUserId: () => firebaseAuth.currentUser?.uid ?? null,

    getIdToken: () => firebaseAuth.currentUser.getIdToken(),

    subscribe: (onUserId) => onAuthStateChanged(firebaseAuth, (user) => onUserId(user?.uid ?? null)),

    async signIn(credentials) {
      const { user } = await signInWithCredential(firebaseAuth, toFirebaseCredential(credentials)).catch(
        throwUserFacingError,
      );
      // Apple gives the name to the app, and not in the ID token.
      return toAuthUser(user, user.displayName ?? credentials.displayName);
    },

    async signUp({ displayName, email, password }) {
      const { user } = await createUserWithEmailAndPassword(firebaseAuth, email, password).catch(
        throwUserFacingError,
      );
      await updateProfile(user, { displayName }).catch(throwUserFacingError);
      return toAuthUser(user, displayName);
    },

    /** Renews the sign-in time in the ID token. */
    async reauthenticate(credentials) {
      await reauthenticateWithCredential(firebaseAuth.currentUser, toFirebaseCredential(credentials)).catch(
        throwUserFacingError,
      );
    },

    sendVerification: () => sendEmailVerification(firebaseAuth.currentUser).catch(throwUserFacingError),

    /** Renews the ID token, and returns whether it reports the address as verified. */
    async refreshVerification() {
      const { claims } = await firebaseAuth.currentUser.getIdTokenResult(true).catch(throwUserFacingError);
      return claims.email_verified === true;
    },

    /** Succeeds for an unknown `email` too, so that the form does not reveal who has an account. */
    async sendPasswordReset(email) {
      try {
        await sendPasswordResetEmail(firebaseAuth, email);
      } catch (error) {
        if (error.code !== 'auth/user-not-found') {
          throwUserFacingError(error);
        }
      }
    },

    signOut: () => signOut(firebaseAuth),
  };
}
