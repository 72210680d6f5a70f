// Each rules test file gets its own emulator project, in which no function runs.
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import * as sdk from 'firebase/firestore';
import backendConfig from '../../dev/backendConfig.json';
import { createRandomId } from '../../dev/seed/buildRecord';
import { encodeInstants } from '../../src/domain/records/instants';
import { getRecordPath } from '../../src/domain/records/paths';
import { buildCollectionQuery } from '../../src/domain/records/queries';
import { buildNextVersion, getContent } from '../../src/domain/records/records';
import { buildSdkQuery } from '../../src/services/database';
import { buildHorse, buildMember } from './factories';

const MEMBERS = [
  { userId: 'anna', role: 'owner' },
  { userId: 'tom', role: 'member' },
  { userId: 'tove', role: 'member' },
  { userId: 'okafor', role: 'limited', sharedHorseIds: ['bella'] },
  { userId: 'limitedWithoutHorse', role: 'limited' },
  { userId: 'removedMember', role: 'member', status: 'removed', sharedHorseIds: ['bella'] },
];

// The SDK logs each denial.
sdk.setLogLevel('silent');

const projectId = `demo-rules-${createRandomId().slice(0, 8)}`;
const firestoresByUserId = new Map();
let environment;

beforeAll(async () => {
  const rules = readFileSync('firestore.rules', 'utf8');
  environment = await initializeTestEnvironment({
    projectId,
    firestore: { host: '127.0.0.1', port: backendConfig.ports.firestore, rules },
  });
});

afterAll(() => environment.cleanup());

function getFirestore(userId) {
  if (!firestoresByUserId.has(userId)) {
    const context = userId
      ? environment.authenticatedContext(userId, { email: `${userId}@test.example` })
      : environment.unauthenticatedContext();
    firestoresByUserId.set(userId, context.firestore());
  }
  return firestoresByUserId.get(userId);
}

/** Commits `documents`, a list of `[path, fields]`, in one batch. Null fields delete the document. */
function commitDocuments(firestore, documents) {
  const batch = sdk.writeBatch(firestore);
  for (const [path, fields] of documents) {
    if (fields) {
      batch.set(sdk.doc(firestore, path), encodeInstants(fields));
    } else {
      batch.delete(sdk.doc(firestore, path));
    }
  }
  return batch.commit();
}

/** Writes `documents`, a list of `[path, fields]`, with the rules disabled. */
export function seedDocuments(documents) {
  return environment.withSecurityRulesDisabled((context) => commitDocuments(context.firestore(), documents));
}

async function getDecision(request) {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    // A request that exceeds the expression limit is denied for the wrong reason.
    if (error.code !== 'permission-denied' || error.message.includes('maximum of 1000 expressions')) {
      throw error;
    }
    return 'denied';
  }
}

/** Returns requests by path as `userId`, or signed out for null. Each resolves to "allowed" or "denied". */
export function actAs(userId) {
  const firestore = getFirestore(userId);
  return {
    getDocument: (path) => getDecision(sdk.getDocFromServer(sdk.doc(firestore, path))),
    runQuery: (query) => getDecision(sdk.getDocsFromServer(buildSdkQuery(sdk, firestore, query))),
    setDocuments: (documents) => getDecision(commitDocuments(firestore, documents)),
    setDocument: (path, fields) => getDecision(commitDocuments(firestore, [[path, fields]])),
    updateDocument: (path, fields) =>
      getDecision(sdk.updateDoc(sdk.doc(firestore, path), encodeInstants(fields))),
  };
}

function actInStable(stableId, userId) {
  const actor = actAs(userId);

  function toDocument({ collection, previousRecord = null, changedFields, id = previousRecord.id, fields }) {
    const path = getRecordPath(stableId, collection, id);
    if (!changedFields) {
      return [path, fields];
    }
    const writer = { userId, mutationId: 'test.mutation', now: sdk.serverTimestamp() };
    const { id: _id, ...nextFields } = buildNextVersion({
      collection,
      id,
      previousRecord,
      changedFields,
      ...writer,
    });
    return [path, { ...nextFields, ...fields }];
  }

  /**
   * Commits `writes` atomically. A write is `{ collection, id?, previousRecord?, changedFields }`, as the
   * app makes it. `fields` overrides the result, and without `changedFields` is the whole document.
   */
  const commitWrites = (writes) => actor.setDocuments(writes.map(toDocument));

  return {
    ...actor,
    commitWrites,
    getRecord: (collection, id) => actor.getDocument(getRecordPath(stableId, collection, id)),
    listRecords: (collection, filter) =>
      actor.runQuery(buildCollectionQuery({ stableId, collection, filter })),
    createRecord: (collection, record) =>
      commitWrites([{ collection, id: record.id, changedFields: getContent(record) }]),
    updateRecord: (collection, previousRecord, changedFields) =>
      commitWrites([{ collection, previousRecord, changedFields }]),
    deleteRecord: (collection, previousRecord) =>
      commitWrites([{ collection, previousRecord, changedFields: { deleted: true } }]),
  };
}

/**
 * Seeds a stable with `recordsByCollection`, the members in MEMBERS, the horses "bella" (shared with okafor)
 * and "casimir", and the tombstone "deletedHorse". The user "otherOwner" owns another stable.
 */
export async function createRulesStable(recordsByCollection = {}) {
  const stableId = createRandomId();
  const defaultRecords = {
    members: MEMBERS.map((member) => buildMember({ ...member, id: member.userId })),
    horses: [
      buildHorse(),
      buildHorse({ id: 'casimir', name: 'Casimir', sex: 'gelding' }),
      { id: 'deletedHorse', name: 'Monty', version: 2, deleted: true },
    ],
  };
  const recordDocuments = [...Object.entries(defaultRecords), ...Object.entries(recordsByCollection)].flatMap(
    ([collection, records]) =>
      records.map(({ id, ...fields }) => [getRecordPath(stableId, collection, id), fields]),
  );
  await seedDocuments([
    [`stables/${stableId}`, { name: 'Hilltop', timeZone: 'Europe/London', ownerId: 'anna' }],
    ['stables/other/members/otherOwner', { userId: 'otherOwner', role: 'owner', status: 'active' }],
    [`stables/${stableId}/invitations/pending`, { inviteEmail: 'invitedUser@test.example', role: 'member' }],
    ...new Map(recordDocuments),
  ]);
  return { stableId, actAs: (userId) => actInStable(stableId, userId) };
}

/** Returns `{ lineNumber, isGranted, isDenied }` for each allow statement, over this file's requests so far. */
export async function fetchRuleCoverage() {
  const response = await fetch(
    `http://127.0.0.1:${backendConfig.ports.firestore}/emulator/v1/projects/${projectId}:ruleCoverage`,
  );
  const { report } = await response.json();
  const lines = readFileSync('firestore.rules', 'utf8').split('\n');
  const lineNumbers = lines.flatMap((line, index) => (line.trim().startsWith('allow ') ? [index + 1] : []));
  return lineNumbers.map((lineNumber) => {
    const { values = [] } = report.find(({ sourcePosition }) => sourcePosition.line === lineNumber);
    const decisions = values.map(({ value }) => value.boolValue === true);
    return { lineNumber, isGranted: decisions.includes(true), isDenied: decisions.includes(false) };
  });
}
