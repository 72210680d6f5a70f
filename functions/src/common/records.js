// The functions write synced records with the same sync fields as the app.
import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { splitIntoChunks } from '../../../src/domain/arrays';
import { buildMutationId } from '../../../src/domain/mutations/mutationIds';
import { decodeSnapshot, encodeInstants } from '../../../src/domain/records/instants';
import { getRecordPath } from '../../../src/domain/records/paths';
import {
  buildNextVersion,
  isLiveRecord,
  parseRecord,
  parseRecords,
} from '../../../src/domain/records/records';
import { buildAdminQuery, getReference, readDocument, readDocuments, runTransaction } from './documents';

export const SERVER_USER_ID = 'server';

const RECORDS_PER_TRANSACTION = 200;

/** Returns the record or its tombstone, or null if it is absent or malformed. */
export async function readRecord({ stableId, collection, id }, transaction) {
  return parseRecord(collection, await readDocument(getRecordPath(stableId, collection, id), transaction));
}

/** Returns the live record at `location`, or null. */
export async function readLiveRecord(location, transaction) {
  const record = await readRecord(location, transaction);
  return isLiveRecord(record) ? record : null;
}

export async function readLiveRecords(collection, query, transaction) {
  return parseRecords(collection, await readDocuments(query, transaction)).filter(isLiveRecord);
}

/**
 * Adds the next version of a record to `transaction`. `previousRecord` is the one read in it, or null for a
 * new record, whose `changedFields` must be complete. `{ deleted: true }` writes a tombstone.
 */
export function writeRecord(transaction, { stableId, userId = SERVER_USER_ID, ...change }) {
  const mutationId = buildMutationId(SERVER_USER_ID, randomUUID());
  const { id, ...fields } = buildNextVersion({
    ...change,
    userId,
    mutationId,
    now: FieldValue.serverTimestamp(),
  });
  transaction.set(getReference(getRecordPath(stableId, change.collection, id)), encodeInstants(fields));
}

/** Adds the next version of `record`, which was read in `transaction`. */
export function updateRecord(transaction, { record, ...write }) {
  writeRecord(transaction, { ...write, id: record.id, previousRecord: record });
}

/** Writes `changedFields` in a transaction of its own. Resolves to false if there is no live record to write. */
export function updateLiveRecord({ changedFields, userId, ...location }) {
  return runTransaction(async (transaction) => {
    const record = await readLiveRecord(location, transaction);
    if (record) {
      updateRecord(transaction, { ...location, record, changedFields, userId });
    }
    return record !== null;
  });
}

/** Writes `getChangedFields(record)` to each live record of `query`, however many. A null result skips it. */
export async function updateRecords({ stableId, collection, query, getChangedFields }) {
  const { docs } = await buildAdminQuery(query).select('deleted').get();
  const references = docs.filter((snapshot) => !snapshot.get('deleted')).map(({ ref }) => ref);
  for (const chunk of splitIntoChunks(references, RECORDS_PER_TRANSACTION)) {
    await runTransaction(async (transaction) => {
      const snapshots = await transaction.getAll(...chunk);
      for (const record of parseRecords(collection, snapshots.map(decodeSnapshot)).filter(isLiveRecord)) {
        const changedFields = getChangedFields(record);
        if (changedFields) {
          updateRecord(transaction, { stableId, collection, record, changedFields });
        }
      }
    });
  }
}
