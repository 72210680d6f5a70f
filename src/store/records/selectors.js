// Selectors that overlay the mutation queue on the confirmed records. Each result keeps its identity
// until a record in it changes, so an edit renders only its own row.
import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { concatLists, groupByKey } from '../../domain/arrays';
import { memoizeByObject } from '../../domain/memoize';
import { applyChange, getIntendedRecord } from '../../domain/records/changes';
import { COLLECTIONS } from '../../domain/records/collections';
import { getPartitionKey } from '../../domain/records/partitions';
import { isLiveRecord } from '../../domain/records/records';
import { selectStableMutations } from '../mutations/selectors';

const EMPTY_MAP = {};
const EMPTY_LIST = [];

const getChangePartitionKey = weakMapMemoize((change) =>
  getPartitionKey(change.collection, getIntendedRecord(change)),
);

function selectConfirmedPartitions(state, collection) {
  return state.records.collections[collection] ?? EMPTY_MAP;
}

/** A listener can deliver the result of `change` before the reply to its commit arrives. */
function isChangeConfirmed(change, mutationId, partitions) {
  return partitions[getChangePartitionKey(change)]?.[change.id]?.mutationIds.includes(mutationId);
}

/** Returns the selector of the unconfirmed changes of `collection`, as a Map by partition key. */
const getChangesSelector = weakMapMemoize((collection) => {
  const groupChanges = lruMemoize((changes) => groupByKey(changes, getChangePartitionKey), shallowEqual);
  return createSelector(
    [selectStableMutations, (state) => selectConfirmedPartitions(state, collection)],
    (mutations, partitions) =>
      groupChanges(
        mutations.flatMap(({ id, changes }) =>
          changes.filter(
            (change) => change.collection === collection && !isChangeConfirmed(change, id, partitions),
          ),
        ),
      ),
  );
});

const overlayRecord = weakMapMemoize(applyChange);

// `changes` are separate arguments so that each is compared by identity.
const overlayChanges = weakMapMemoize((partition, ...changes) => {
  const records = { ...partition };
  for (const change of changes) {
    records[change.id] = overlayRecord(records[change.id], change);
  }
  return records;
});

function overlayPartition(partitions, changesByPartition, partitionKey) {
  const partition = partitions[partitionKey] ?? EMPTY_MAP;
  const changes = changesByPartition.get(partitionKey);
  return changes ? overlayChanges(partition, ...changes) : partition;
}

const overlayAllPartitions = weakMapMemoize((partitions, changesByPartition) => {
  const partitionKeys = new Set([...Object.keys(partitions), ...changesByPartition.keys()]);
  return [...partitionKeys].map((key) => overlayPartition(partitions, changesByPartition, key));
});

const listLiveRecords = memoizeByObject((partition) => {
  const records = Object.values(partition).filter(isLiveRecord);
  return records.length > 0 ? records : EMPTY_LIST;
});

const flattenPartitions = weakMapMemoize((partitions) => concatLists(partitions.map(listLiveRecords)));

function selectPartition(state, collection, partitionKey) {
  const changesByPartition = getChangesSelector(collection)(state);
  return overlayPartition(selectConfirmedPartitions(state, collection), changesByPartition, partitionKey);
}

function selectPartitions(state, collection) {
  const changesByPartition = getChangesSelector(collection)(state);
  return overlayAllPartitions(selectConfirmedPartitions(state, collection), changesByPartition);
}

/** Returns the live records of `collection`, in no particular order. */
export function selectRecords(state, collection) {
  return flattenPartitions(selectPartitions(state, collection));
}

/** Returns the live records whose `partitionField` equals `partitionKey`, such as the notes of one horse. */
export function selectPartitionRecords(state, collection, partitionKey) {
  return listLiveRecords(selectPartition(state, collection, partitionKey));
}

const listRecordsOfPartitions = weakMapMemoize((partitions) => partitions.map(listLiveRecords));

/** Returns one list of live records per partition, for a selector that memoises its work per partition. */
export function selectRecordsByPartition(state, collection) {
  return listRecordsOfPartitions(selectPartitions(state, collection));
}

const createPartitionGetter = weakMapMemoize(
  (partitions, changesByPartition) => (partitionKey) =>
    overlayPartition(partitions, changesByPartition, partitionKey),
);

/** Returns `getPartition(partitionKey)`, which gives records and tombstones by id. It changes with `collection`. */
export function selectPartitionGetter(state, collection) {
  return createPartitionGetter(
    selectConfirmedPartitions(state, collection),
    getChangesSelector(collection)(state),
  );
}

/** In a collection with a `partitionField`, passing `partitionKey` avoids a scan of the partitions. */
export function selectRecordOrTombstone(state, collection, id, partitionKey) {
  if (!id) {
    return undefined;
  }
  const key = partitionKey ?? getPartitionKey(collection, { id });
  return key === undefined
    ? selectPartitions(state, collection).find((partition) => partition[id])?.[id]
    : selectPartition(state, collection, key)[id];
}

/** Returns the live record with `id`, or undefined. */
export function selectRecord(state, collection, id, partitionKey) {
  const record = selectRecordOrTombstone(state, collection, id, partitionKey);
  return isLiveRecord(record) ? record : undefined;
}

export function selectRecordTitle(state, collection, id) {
  const record = selectRecordOrTombstone(state, collection, id);
  return (record && COLLECTIONS[collection].getTitle(record)) ?? 'Unknown';
}

/** Returns the cached record or tombstone without queued changes, in a collection that is partitioned by id. */
export function selectConfirmedRecord(state, collection, id) {
  return selectConfirmedPartitions(state, collection)[getPartitionKey(collection, { id })]?.[id];
}

/** Returns the cached records and tombstones of `collection`, without queued changes. */
export function selectConfirmedRecords(state, collection) {
  return Object.values(selectConfirmedPartitions(state, collection)).flatMap(Object.values);
}

/** Returns `{ updatedAt, syncedAt }`: the latest server write seen, and the phone's time when it was seen. */
export const selectCursor = (state, collection) => state.records.cursors[collection];

/** False until the server has answered once, so that a screen shows skeleton rows and not an empty state. */
export const selectIsLoaded = (state, collection) => selectCursor(state, collection) !== undefined;
