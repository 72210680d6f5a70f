import { HttpsError, onCall } from 'firebase-functions/https';
import { UserFacingError } from '../../../src/domain/errors';
import { readRecord } from './records';

/** Returns the active membership of `userId` in `stableId`, or null. */
export async function readMembership(stableId, userId, transaction) {
  const membership = await readRecord({ stableId, collection: 'members', id: userId }, transaction);
  return membership?.status === 'active' ? membership : null;
}

/** Returns the membership of `userId`, or throws unless it is active and passes `isAllowed`. */
export async function requireMembership({ stableId, userId, isAllowed }, transaction) {
  const membership = await readMembership(stableId, userId, transaction);
  if (!membership || !isAllowed(membership)) {
    throw new UserFacingError('You don’t have permission to do this.', { code: 'permission-denied' });
  }
  return membership;
}

async function buildCallContext(request, { schema, isAllowed }) {
  if (!request.auth) {
    throw new UserFacingError('Sign in to do this.', { code: 'unauthenticated' });
  }
  const { data: parameters, error } = schema.safeParse(request.data ?? {});
  if (error) {
    const [{ message, path }] = error.issues;
    throw new UserFacingError(message, { code: 'invalid-argument', details: { parameter: path.join('.') } });
  }
  const { uid: userId, token } = request.auth;
  const membership =
    isAllowed && (await requireMembership({ stableId: parameters.stableId, userId, isAllowed }));
  return { parameters, caller: { userId, token, membership } };
}

/**
 * Defines a callable that requires a sign-in and validates its parameters with `schema`. With `isAllowed`,
 * the caller needs an active membership of `parameters.stableId` that passes it.
 * It runs `handleCall(parameters, { userId, token, membership })`. A UserFacingError reaches the app as one.
 */
export function defineCallable({ schema, isAllowed, ...functionOptions }, handleCall) {
  return onCall(functionOptions, async (request) => {
    try {
      const { parameters, caller } = await buildCallContext(request, { schema, isAllowed });
      return await handleCall(parameters, caller);
    } catch (error) {
      if (error instanceof UserFacingError) {
        throw new HttpsError(error.code, error.message, { ...error.details, userMessage: error.message });
      }
      throw error;
    }
  });
}
