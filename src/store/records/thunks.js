import { COLLECTION_NAMES, COLLECTIONS } from '../../domain/records/collections';
import { parseRecords } from '../../domain/records/records';
import { getAccessKey, isInScope, isInWindow } from '../../domain/records/retention';
import { selectQueuedRecordIds } from '../mutations/selectors';
import { selectMembership } from '../session/selectors';
import { receiveRecords, resetCursors } from '../slices/records';
import { selectConfirmedRecords } from './selectors';

/** Reads `query` from the server, adds the result to the cache and returns it. For history on demand. */
export function fetchRecords(collection, query) {
  return async (dispatch, getState, { database }) => {
    const membership = selectMembership(getState());
    const records = parseRecords(collection, await database.getDocuments(query));
    if (selectMembership(getState()) === membership) {
      dispatch(receiveRecords({ stableId: membership.stableId, collection, records }));
    }
    return records;
  };
}

/** Removes from the cache each record of `collection` for which `shouldKeep(record)` is false. */
export function pruneRecords(collection, shouldKeep) {
  return (dispatch, getState) => {
    const state = getState();
    const removedIds = selectConfirmedRecords(state, collection)
      .filter((record) => !shouldKeep(record))
      .map(({ id }) => id);
    if (removedIds.length > 0) {
      dispatch(receiveRecords({ stableId: state.records.stableId, collection, removedIds }));
    }
  };
}

/** If the cache was filled under other access than `membership`, purges what it may not see and reloads. */
export function restrictCache(membership) {
  return (dispatch, getState) => {
    const accessKey = getAccessKey(membership);
    if (getState().records.accessKey === accessKey) {
      return;
    }
    for (const collection of COLLECTION_NAMES) {
      const scope = COLLECTIONS[collection].getScope(membership);
      dispatch(pruneRecords(collection, (record) => isInScope(record, scope)));
    }
    dispatch(resetCursors(accessKey));
  };
}

/**
 * Evicts the records of `collection` that left its window before `endAt`. Callers pass a server time,
 * because a phone clock that runs ahead would evict records that no delta brings back.
 */
export function evictRecords(collection, endAt) {
  return (dispatch, getState) => {
    const { window } = COLLECTIONS[collection];
    const queuedIds = selectQueuedRecordIds(getState());
    dispatch(
      pruneRecords(collection, (record) => queuedIds.has(record.id) || isInWindow(record, window, endAt)),
    );
  };
}
