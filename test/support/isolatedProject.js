import { deleteApp, getApp, initializeApp } from 'firebase-admin/app';
import { createRandomId } from '../../dev/seed/buildRecord';
import { readServerRecord, seedRecords } from './emulatorData';

/** Moves the test file to an emulator project in which no trigger runs, for calling handlers directly. */
export async function switchToIsolatedProject() {
  await deleteApp(getApp());
  initializeApp({ projectId: `demo-isolated-${createRandomId().slice(0, 8)}` });
}

/** Seeds `recordsByCollection` under `stableId`. Returns `{ stableId, getRecord(collection, id) }`. */
export async function seedCollections(recordsByCollection, stableId = createRandomId()) {
  for (const [collection, records] of Object.entries(recordsByCollection)) {
    await seedRecords(stableId, collection, records);
  }
  return { stableId, getRecord: (collection, id) => readServerRecord(stableId, collection, id) };
}
