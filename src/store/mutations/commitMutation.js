import { UserFacingError } from '../../domain/errors';
import { resolveMutation } from '../../domain/mutations/resolveMutation';
import { getIntendedRecord, isCreate } from '../../domain/records/changes';
import { COLLECTIONS } from '../../domain/records/collections';
import { getRecordPath } from '../../domain/records/paths';
import { buildNextVersion, parseRecord } from '../../domain/records/records';

const DELETED_REASON = 'Someone deleted this before your change was sent.';
const PRECONDITION_REASON = 'What this belongs to wasn’t saved, or has been deleted.';
const DENIED_REASON = 'You don’t have permission to make this change, or it’s no longer allowed.';
const DENIAL_CODES = ['permission-denied', 'invalid-argument'];

function listResults(resolutions) {
  return resolutions
    .map(({ change, serverRecord, record }) => ({
      collection: change.collection,
      record: record ?? serverRecord,
    }))
    .filter(({ record }) => record);
}

/** Runs the invariants of `writes`, which can still read, and then adds all writes to `transaction`. */
async function addWrites({ transaction, stableId, writes, readRecord }) {
  const sideWrites = await Promise.all(
    writes.map(({ change, serverRecord, record }) => {
      const { enforceInvariants } = COLLECTIONS[change.collection];
      return enforceInvariants?.({ record, previousRecord: serverRecord, readRecord });
    }),
  );
  for (const { change, record } of writes) {
    const { id, ...fields } = record;
    const creationTimeFields = (isCreate(change) && COLLECTIONS[change.collection].serverTimeFields) || [];
    transaction.setDocument(getRecordPath(stableId, change.collection, id), fields, {
      serverTimeFields: ['updatedAt', ...creationTimeFields],
    });
  }
  for (const { collection, id, fields } of sideWrites.flat().filter(Boolean)) {
    if (fields) {
      transaction.setDocument(getRecordPath(stableId, collection, id), fields);
    } else {
      transaction.deleteDocument(getRecordPath(stableId, collection, id));
    }
  }
}

async function applyMutation({ transaction, mutation, userId, readRecord }) {
  const serverRecords = await Promise.all(
    mutation.changes.map(({ collection, id }) => readRecord(collection, id)),
  );
  const resolutions = resolveMutation(mutation, serverRecords);
  const filterByAction = (action) => resolutions.filter((resolution) => resolution.action === action);

  const [missing] = filterByAction('missing');
  if (missing) {
    const reason = missing.change.isPrecondition ? PRECONDITION_REASON : DELETED_REASON;
    return { status: 'rejected', reason, results: listResults(resolutions) };
  }
  const [conflicting] = filterByAction('conflict');
  if (conflicting) {
    const { change, serverRecord } = conflicting;
    const reason = COLLECTIONS[change.collection].describeObsoleteChange?.(change, serverRecord);
    return reason
      ? { status: 'rejected', reason, results: listResults(resolutions) }
      : { status: 'conflict', conflict: { collection: change.collection, serverRecord } };
  }

  const writer = { userId, mutationId: mutation.id, now: Date.now() };
  const writes = filterByAction('write').map(({ change, serverRecord }) => ({
    change,
    serverRecord,
    record: buildNextVersion({ ...change, ...writer, previousRecord: serverRecord }),
  }));
  await addWrites({ transaction, stableId: mutation.stableId, writes, readRecord });
  const duplicates = filterByAction('duplicate');
  const results = listResults([...writes, ...duplicates, ...filterByAction('skip')]);
  return { status: 'committed', results, duplicates };
}

/** Runs one transaction. A denial carries `readState`, which identifies the versions that it read. */
async function attemptCommit({ database, mutation, userId }) {
  const readVersions = [];
  try {
    return await database.runTransaction((transaction) => {
      async function readRecord(collection, id) {
        const document = await transaction.getDocument(getRecordPath(mutation.stableId, collection, id));
        readVersions.push(`${collection}/${id}@${document && document.version}`);
        return collection in COLLECTIONS ? parseRecord(collection, document) : document;
      }
      return applyMutation({ transaction, mutation, userId, readRecord });
    });
  } catch (error) {
    if (DENIAL_CODES.includes(error.code)) {
      return { status: 'denied', readState: readVersions.sort().join() };
    }
    if (error instanceof UserFacingError && error.code === 'failed-precondition') {
      return { status: 'rejected', reason: error.message, results: [] };
    }
    throw error;
  }
}

/** The rules give no reason for a denial. The usual one is that the record's horse was deleted. */
async function findDenialReason({ database, mutation }) {
  const { horseId, mareId } = getIntendedRecord(mutation.changes[0]);
  if (!horseId && !mareId) {
    return DENIED_REASON;
  }
  const horsePath = getRecordPath(mutation.stableId, 'horses', horseId ?? mareId);
  const horse = await database.getDocument(horsePath).catch(() => null);
  return horse?.deleted ? `${horse.name} was deleted before your change was sent.` : DENIED_REASON;
}

/**
 * Commits `mutation` atomically as `userId`. Resolves to `{ status: "committed", results, duplicates }`,
 * `{ status: "conflict", conflict }` or `{ status: "rejected", reason, results }`.
 * Rejects when the outcome is unknown; calling it again is safe.
 */
export async function commitMutation({ database, mutation, userId }) {
  let deniedReadState = null;
  let outcome = await attemptCommit({ database, mutation, userId });
  // The loser of a race is also denied, by the version rule. A denial is final only if it repeats on the same data.
  while (outcome.status === 'denied' && outcome.readState !== deniedReadState) {
    deniedReadState = outcome.readState;
    outcome = await attemptCommit({ database, mutation, userId });
  }
  if (outcome.status === 'denied') {
    return { status: 'rejected', reason: await findDenialReason({ database, mutation }), results: [] };
  }
  return outcome;
}
