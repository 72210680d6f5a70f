import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  updateProfile,
} from 'firebase/auth';
import { UserFacingError } from '../domain/errors';

const MISMATCH_MESSAGE = 'That email and password don’t match.';
const MESSAGE_BY_ERROR_CODE = {
  'auth/invalid-credential': MISMATCH_MESSAGE,
  'auth/wrong-password': MISMATCH_MESSAGE,
  'auth/user-not-found': MISMATCH_MESSAGE,
  'auth/invalid-email': 'That doesn’t look like an email address.',
  'auth/email-already-in-use': 'There’s already an account with this email. Sign in instead.',
  'auth/weak-password': 'Choose a longer password.',
  'auth/user-disabled': 'This account has been disabled.',
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes, or reset your password.',
  'auth/network-request-failed': 'Sign-in needs a connection. Check your signal and try again.',
};

function throwUserFacingError(error) {
  const message = MESSAGE_BY_ERROR_CODE[error.code];
  throw message ? new UserFacingError(message, { code: error.code, cause: error }) : error;
}

function toAuthUser({ uid, email, displayName }) {
  return { id: uid, email, displayName: (displayName || email.split('@')[0]).slice(0, 60) };
}

/** Returns the Firebase Authentication adapter. A user is `{ id, email, displayName }`. */
export function createAuth(firebaseAuth) {
  return {
    getUserId: () => firebaseAuth.currentUser?.uid ?? null,

    subscribe: (onUserId) => onAuthStateChanged(firebaseAuth, (user) => onUserId(user?.uid ?? null)),

    async signIn({ email, password }) {
      const { user } = await signInWithEmailAndPassword(firebaseAuth, email, password).catch(
        throwUserFacingError,
      );
      return toAuthUser(user);
    },

    async signUp({ displayName, email, password }) {
      const { user } = await createUserWithEmailAndPassword(firebaseAuth, email, password).catch(
        throwUserFacingError,
      );
      await updateProfile(user, { displayName }).catch(throwUserFacingError);
      return toAuthUser(user);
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
