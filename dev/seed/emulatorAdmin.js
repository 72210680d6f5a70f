// Admin access to the emulators, for the seed, the tests and the benchmarks.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, GrpcStatus } from 'firebase-admin/firestore';
import { splitIntoChunks } from '../../src/domain/arrays';
import { encodeInstants } from '../../src/domain/records/instants';
import { getRecordPath } from '../../src/domain/records/paths';
import backendConfig from '../backendConfig.json';
import { buildRecord, createRandomEmail } from './buildRecord';

export const TEST_PASSWORD = 'forelock-demo';

const MAX_BATCH_SIZE = 500;

process.env.METADATA_SERVER_DETECTION = 'none';
process.env.FIRESTORE_EMULATOR_HOST = `127.0.0.1:${backendConfig.ports.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `127.0.0.1:${backendConfig.ports.auth}`;
initializeApp({ projectId: backendConfig.projectId });

/** The emulator fails a write when a listener that it notifies has just disconnected. */
function retryInterruptedWrite(write) {
  return write().catch((error) =>
    [GrpcStatus.CANCELLED, GrpcStatus.UNKNOWN].includes(error.code) ? write() : Promise.reject(error),
  );
}

export function writeDocument(path, fields) {
  return retryInterruptedWrite(() => getFirestore().doc(path).set(encodeInstants(fields)));
}

/** Writes `fieldsList` as records of `collection`, completed by `buildRecord`, and returns them. */
export async function seedRecords(stableId, collection, fieldsList) {
  const records = fieldsList.map((fields) => buildRecord(collection, fields));
  for (const chunk of splitIntoChunks(records, MAX_BATCH_SIZE)) {
    const batch = getFirestore().batch();
    for (const { id, ...fields } of chunk) {
      batch.set(getFirestore().doc(getRecordPath(stableId, collection, id)), encodeInstants(fields));
    }
    await retryInterruptedWrite(() => batch.commit());
  }
  return records;
}

/** Creates a sign-in and its User document. Returns `{ id, displayName, email, password }`. */
export async function seedAccount({
  displayName = 'Anna Keller',
  email = createRandomEmail(),
  emailVerified = true,
} = {}) {
  const { uid } = await getAuth().createUser({ displayName, email, emailVerified, password: TEST_PASSWORD });
  await writeDocument(`users/${uid}`, { authSubject: uid, displayName, email, createdAt: Date.now() });
  return { id: uid, displayName, email, password: TEST_PASSWORD };
}

/** Creates an account with a membership of `stableId`, and returns the account. */
export async function seedMember(
  stableId,
  { role = 'member', sharedHorseIds, status, displayName = 'Tom Mercer', email } = {},
) {
  const account = await seedAccount({ displayName, email });
  await seedRecords(stableId, 'members', [
    { id: account.id, userId: account.id, displayName, role, sharedHorseIds, status },
  ]);
  return account;
}

/** Creates a stable and the account of its owner. Returns `{ stableId, owner }`. */
export async function seedStable({ name = 'Hilltop', timeZone = 'Europe/London', ownerEmail } = {}) {
  const stableId = getFirestore().collection('stables').doc().id;
  const owner = await seedMember(stableId, {
    role: 'owner',
    displayName: 'Anna Keller',
    email: ownerEmail,
  });
  await writeDocument(`stables/${stableId}`, { name, timeZone, ownerId: owner.id, createdAt: Date.now() });
  return { stableId, owner };
}
