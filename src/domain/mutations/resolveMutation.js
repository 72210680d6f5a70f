import isEqual from 'fast-deep-equal';
import { isCreate, isDelete } from '../records/changes';
import { COLLECTIONS } from '../records/collections';
import { getContent, isLiveRecord } from '../records/records';
import { isSameClient } from './mutationIds';

function hasEqualValues(change, serverRecord) {
  return Object.entries(change.changedFields).every(([field, value]) => isEqual(value, serverRecord[field]));
}

function isReorder(change) {
  return Object.keys(change.changedFields).every((field) => field === 'sortIndex');
}

function hasBaseContent(change, serverRecord) {
  return isEqual({ ...getContent(serverRecord), sortIndex: 0 }, { ...change.baseRecord, sortIndex: 0 });
}

/** True when every version after `change.baseVersion`, if there is any, came from the same client. */
function hasOnlyOwnVersions(change, serverRecord, mutationId) {
  const { version, mutationIds } = serverRecord;
  const firstNewIndex = mutationIds.length - (version - change.baseVersion);
  return firstNewIndex >= 0 && mutationIds.slice(firstNewIndex).every((id) => isSameClient(id, mutationId));
}

function resolveCreate(change, serverRecord) {
  if (isLiveRecord(serverRecord)) {
    return 'duplicate';
  }
  // A tombstone under a random id means that this create was applied and the record then deleted.
  return !serverRecord || COLLECTIONS[change.collection].hasDeterministicIds ? 'write' : 'skip';
}

/** Returns "write", "skip", "duplicate", "missing" or "conflict". */
function resolveChange(change, serverRecord, mutationId) {
  if (isCreate(change)) {
    return resolveCreate(change, serverRecord);
  }
  if (change.isPrecondition) {
    return isLiveRecord(serverRecord) ? 'skip' : 'missing';
  }
  if (!isLiveRecord(serverRecord)) {
    return isDelete(change) || isReorder(change) || change.isOptional ? 'skip' : 'missing';
  }
  if (hasEqualValues(change, serverRecord)) {
    return 'skip';
  }
  if (
    isReorder(change) ||
    hasBaseContent(change, serverRecord) ||
    hasOnlyOwnVersions(change, serverRecord, mutationId)
  ) {
    return 'write';
  }
  return change.isOptional ? 'skip' : 'conflict';
}

function isAlreadyApplied(change, serverRecord, mutationId) {
  if (serverRecord?.mutationIds.includes(mutationId)) {
    return true;
  }
  const { isSameOutcome } = COLLECTIONS[change.collection];
  return !isCreate(change) && isLiveRecord(serverRecord) && Boolean(isSameOutcome?.(change, serverRecord));
}

function refreshChange(change, serverRecords) {
  const { refreshCreate } = COLLECTIONS[change.collection];
  return isCreate(change) && refreshCreate ? refreshCreate(change, serverRecords) : change;
}

/**
 * Decides what a transaction does with each change of `mutation`.
 * `serverRecords[index]` is the current record of `mutation.changes[index]`, or null.
 * Returns `{ change, serverRecord, action }` per change.
 */
export function resolveMutation(mutation, serverRecords) {
  const isApplied = mutation.changes.some((change, index) =>
    isAlreadyApplied(change, serverRecords[index], mutation.id),
  );
  return mutation.changes.map((queuedChange, index) => {
    const serverRecord = serverRecords[index];
    const change = isApplied ? null : refreshChange(queuedChange, serverRecords);
    return change
      ? { change, serverRecord, action: resolveChange(change, serverRecord, mutation.id) }
      : { change: queuedChange, serverRecord, action: 'skip' };
  });
}
