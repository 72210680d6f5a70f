import { UserFacingError } from '../../../src/domain/errors';
import { readRecord } from './records';

export function createPermissionError() {
  return new UserFacingError('You don’t have permission to do this.', { code: 'permission-denied' });
}

/** Returns the active membership of `userId` in `stableId`, or null. */
export async function readMembership(stableId, userId, transaction) {
  const membership = await readRecord({ stableId, collection: 'members', id: userId }, transaction);
  return membership?.status === 'active' ? membership : null;
}

/** Returns the membership of `userId`, or throws unless it is active and passes `isAllowed`. */
export async function requireMembership({ stableId, userId, isAllowed }, transaction) {
  const membership = await readMembership(stableId, userId, transaction);
  if (!membership || !isAllowed(membership)) {
    throw createPermissionError();
  }
  return membership;
}
