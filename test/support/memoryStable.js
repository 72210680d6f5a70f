// A stable on the in-memory server, for fast tests that need no rules or functions.
import { getCollectionPath, getRecordPath } from '../../src/domain/records/paths';
import { buildNextVersion, isLiveRecord } from '../../src/domain/records/records';
import { buildMember } from './factories';
import { createDeviceServices } from './fakes/deviceServices';
import { createMemoryDatabase } from './fakes/memoryDatabase';
import { createMemoryServer } from './fakes/memoryServer';
import { createObservable } from './fakes/observable';

const MEMBERS = [
  { userId: 'anna', displayName: 'Anna Keller', role: 'owner' },
  { userId: 'tom', displayName: 'Tom Mercer', role: 'member' },
  { userId: 'tove', displayName: 'Tove Strand', role: 'member' },
  { userId: 'okafor', displayName: 'Dr Okafor', role: 'limited', sharedHorseIds: ['bella'] },
];

/** Accepts any password. The user id is the local part of the address. */
function createMemoryAuth() {
  const userId = createObservable(null);
  return {
    getUserId: userId.getValue,
    subscribe: userId.subscribe,
    async signIn({ email }) {
      const [id] = email.split('@');
      userId.setValue(id);
      return { id, email, displayName: id, providerIds: ['password'] };
    },
    reauthenticate: async () => {},
    signOut: async () => userId.setValue(null),
  };
}

/** Returns a phone: `{ services, setOnline }`. A test that needs a callable replaces `services.callFunction`. */
export function createMemoryDevice(server) {
  const firebaseServices = {
    auth: createMemoryAuth(),
    database: createMemoryDatabase(server),
    callFunction: (name) => Promise.reject(new Error(`The in-memory server has no function "${name}"`)),
  };
  const services = { ...createDeviceServices(firebaseServices), ...firebaseServices };
  return { services, setOnline: async (isOnline) => services.network.setValue(isOnline) };
}

export function getMemoryAccount(userId) {
  return { id: userId, email: `${userId}@hilltop.example`, password: 'any-password' };
}

/**
 * Returns a stable that holds `recordsByCollection`. Its members are anna (owner), tom and tove (members)
 * and okafor (limited, with the horse id "bella" shared).
 */
export function createMemoryStable(
  recordsByCollection = {},
  { server = createMemoryServer(), stableId = 'hilltop', name = 'Hilltop', timeZone = 'Europe/London' } = {},
) {
  const getRecord = (collection, id) => server.getDocument(getRecordPath(stableId, collection, id));
  const addRecord = (collection, record) =>
    server.setDocument(getRecordPath(stableId, collection, record.id), record);

  server.setDocument(`stables/${stableId}`, { name, timeZone, ownerId: 'anna' });
  for (const member of MEMBERS) {
    server.setDocument(`users/${member.userId}`, { displayName: member.displayName });
    addRecord('members', buildMember({ ...member, id: member.userId }));
  }
  for (const [collection, records] of Object.entries(recordsByCollection)) {
    records.forEach((record) => addRecord(collection, record));
  }

  return {
    server,
    stableId,
    getRecord,
    addRecord,
    listRecords: (collection) =>
      server.getDocuments({ path: getCollectionPath(stableId, collection) }).filter(isLiveRecord),

    /** Writes the next version as the phone of `userId` would. `{ deleted: true }` deletes the record. */
    updateRecord(collection, id, changedFields, userId = 'tom') {
      const writer = { userId, mutationId: 'remote.edit', now: server.getTime() };
      addRecord(
        collection,
        buildNextVersion({
          collection,
          id,
          previousRecord: getRecord(collection, id),
          changedFields,
          ...writer,
        }),
      );
    },
  };
}
