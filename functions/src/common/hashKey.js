import { createHash } from 'node:crypto';

/** Returns a document id for `key`, which can contain any character and personal details. */
export function hashKey(key) {
  return createHash('sha256').update(key).digest('hex').slice(0, 40);
}
