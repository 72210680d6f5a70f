import { HttpsError, onCall } from 'firebase-functions/https';
import { UserFacingError } from '../../../src/domain/errors';
import { requireMembership } from './membership';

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
