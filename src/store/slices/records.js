// The confirmed records of the open stable: collections[collection][partitionKey][id].
// The reducer is written without Immer, which would traverse and freeze every received record.
import { createAction } from '@reduxjs/toolkit';
import { groupByKey } from '../../domain/arrays';
import { COLLECTIONS } from '../../domain/records/collections';
import { getPartitionKey } from '../../domain/records/partitions';
import { completeMutation } from './mutationQueue';

export const openCache = createAction('records/openCache');
export const closeCache = createAction('records/closeCache');
/** Payload: the new `accessKey`. Every collection then reloads. */
export const resetCursors = createAction('records/resetCursors');
/** Payload: `{ stableId, collection, records?, removedIds?, cursor? }`. */
export const receiveRecords = createAction('records/receiveRecords');

const initialState = { userId: null, stableId: null, accessKey: null, cursors: {}, collections: {} };

function isNewerVersion(record, cachedRecord) {
  return !cachedRecord || record.version > cachedRecord.version;
}

/** A committed result has the phone's time in its `serverTimeFields` until the server's copy replaces it. */
function isNewerServerCopy(record, cachedRecord) {
  return (
    isNewerVersion(record, cachedRecord) ||
    (record.version === cachedRecord.version && record.updatedAt !== cachedRecord.updatedAt)
  );
}

function replacePartitions(state, collection, partitionEntries) {
  if (partitionEntries.length === 0) {
    return state;
  }
  const partitions = { ...state.collections[collection], ...Object.fromEntries(partitionEntries) };
  return { ...state, collections: { ...state.collections, [collection]: partitions } };
}

function indexById(records) {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

function storeRecords(state, collection, records, shouldReplace) {
  const groups = groupByKey(records, (record) => getPartitionKey(collection, record));
  const partitionEntries = [...groups].flatMap(([partitionKey, group]) => {
    const partition = state.collections[collection]?.[partitionKey];
    const newRecords = group.filter((record) => shouldReplace(record, partition?.[record.id]));
    return newRecords.length > 0 ? [[partitionKey, { ...partition, ...indexById(newRecords) }]] : [];
  });
  return replacePartitions(state, collection, partitionEntries);
}

function removeRecords(state, collection, ids) {
  if (ids.length === 0) {
    return state;
  }
  const removedIds = new Set(ids);
  const partitionEntries = Object.entries(state.collections[collection] ?? {})
    .filter(([, partition]) => Object.keys(partition).some((id) => removedIds.has(id)))
    .map(([key, partition]) => [
      key,
      indexById(Object.values(partition).filter(({ id }) => !removedIds.has(id))),
    ]);
  return replacePartitions(state, collection, partitionEntries);
}

function applySnapshot(state, { collection, records = [], removedIds = [], cursor }) {
  const prunedState = removeRecords(state, collection, removedIds);
  const shouldReplace = COLLECTIONS[collection].serverTimeFields ? isNewerServerCopy : isNewerVersion;
  const nextState = storeRecords(prunedState, collection, records, shouldReplace);
  return cursor ? { ...nextState, cursors: { ...state.cursors, [collection]: cursor } } : nextState;
}

function applyCommit(state, { results }) {
  return results.reduce(
    (nextState, { collection, record }) => storeRecords(nextState, collection, [record], isNewerVersion),
    state,
  );
}

export function reduceRecords(state = initialState, { type, payload }) {
  switch (type) {
    case openCache.type:
      return payload;
    case closeCache.type:
      return initialState;
    case resetCursors.type:
      return { ...state, accessKey: payload, cursors: {} };
    case receiveRecords.type:
      return payload.stableId === state.stableId ? applySnapshot(state, payload) : state;
    case completeMutation.type:
      return payload.stableId === state.stableId ? applyCommit(state, payload) : state;
    default:
      return state;
  }
}
