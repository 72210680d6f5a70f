import { UserFacingError } from '../../../src/domain/errors';
import { getReference, readDocument } from './documents';
import { hashKey } from './hashKey';

/**
 * Throws `message` if `key` was used `maxCount` times in the last `windowMs`. Otherwise returns
 * `recordUse()`, which is a write and so must follow the last read of `transaction`.
 */
export async function checkRateLimit(transaction, { key, maxCount, windowMs, message }) {
  const path = `rateLimits/${hashKey(key)}`;
  const now = Date.now();
  const rateLimit = await readDocument(path, transaction);
  const useTimes = (rateLimit?.useTimes ?? []).filter((useTime) => useTime > now - windowMs);
  if (useTimes.length >= maxCount) {
    const retryAfterMs = Math.min(...useTimes) + windowMs - now;
    throw new UserFacingError(message, { code: 'resource-exhausted', details: { retryAfterMs } });
  }
  // A Firestore TTL policy on `expiresAt` deletes the document.
  return () =>
    transaction.set(getReference(path), {
      useTimes: [...useTimes, now],
      expiresAt: new Date(now + windowMs),
    });
}
