import { matchesFilter } from './filters';
import { FULL_SCOPE } from './scopes';

export function isInScope(record, scope) {
  return scope === FULL_SCOPE || scope.some((filter) => matchesFilter(record, filter));
}

/** True when `record` is inside the `window` that ends at `endAt`. A tombstone counts from its deletion. */
export function isInWindow(record, window, endAt) {
  const startAt = endAt - window.durationMs;
  if (record.deleted) {
    return record.updatedAt >= startAt;
  }
  return window.getFilters(startAt).some((filter) => matchesFilter(record, filter));
}

/** Returns the ids of the `cachedRecords` that are not among `serverRecords`. */
export function listAbsentIds(cachedRecords, serverRecords) {
  const serverIds = new Set(serverRecords.map(({ id }) => id));
  return cachedRecords.map(({ id }) => id).filter((id) => !serverIds.has(id));
}

/** Returns a string that differs between memberships that may read different records. */
export function getAccessKey(membership) {
  return [membership.role, ...membership.sharedHorseIds].join();
}
