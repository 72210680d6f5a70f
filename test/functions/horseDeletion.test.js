import { deleteHorseRecords } from '../../functions/src/horses/deleteHorseRecords';
import { listServerRecords, readDocument, writeDocument } from '../support/emulatorData';
import * as factories from '../support/factories';
import { seedCollections, switchToIsolatedProject } from '../support/isolatedProject';

const BOTH_HORSE_IDS = ['bella', 'casimir'];

const THREAD = { channel: 'horse:bella', horseId: 'bella' };

beforeAll(switchToIsolatedProject);

function deleteBella(stableId, objectStorage = { removePrefix: async () => {} }) {
  return deleteHorseRecords({ stableId, horseId: 'bella', objectStorage });
}

test.each([
  ['deletes its note', 'notes', factories.buildNote(), { deleted: true }],
  ['deletes its tack', 'tackItems', factories.buildTackItem(), { deleted: true }],
  ['deletes its feed plan', 'feedPlanItems', factories.buildFeedPlanItem(), { deleted: true }],
  ['deletes its media', 'media', factories.buildMedia(), { deleted: true }],
  ['deletes its messages', 'messages', factories.buildMessage(THREAD), { deleted: true }],
  [
    'deletes its channel',
    'channels',
    factories.buildChannel({ ...THREAD, id: 'horse:bella' }),
    { deleted: true },
  ],
  ['deletes its open task', 'tasks', factories.buildTask({ horseIds: ['bella'] }), { deleted: true }],
  [
    'removes it from a shared task',
    'tasks',
    factories.buildTask({ horseIds: BOTH_HORSE_IDS }),
    { horseIds: ['casimir'] },
  ],
  [
    'keeps its done task',
    'tasks',
    factories.buildTask({ horseIds: ['bella'], status: 'done' }),
    { version: 1 },
  ],
  [
    'withdraws its listing',
    'saleListings',
    factories.buildSaleListing({ status: 'published' }),
    { status: 'withdrawn' },
  ],
  [
    'keeps its sale on record',
    'saleListings',
    factories.buildSaleListing({ status: 'sold' }),
    { status: 'sold' },
  ],
  [
    'closes its active cycle',
    'breedingCycles',
    factories.buildBreedingCycle({ status: 'pregnant' }),
    { status: 'closed' },
  ],
  [
    'keeps its finished cycle',
    'breedingCycles',
    factories.buildBreedingCycle({ status: 'foaled' }),
    { status: 'foaled' },
  ],
  [
    'unlinks its contact',
    'contacts',
    factories.buildContact({ horseIds: BOTH_HORSE_IDS }),
    { horseIds: ['casimir'] },
  ],
  [
    'stops sharing it',
    'members',
    factories.buildMember({ sharedHorseIds: BOTH_HORSE_IDS }),
    { sharedHorseIds: ['casimir'] },
  ],
  [
    'keeps its name in a pedigree',
    'horses',
    factories.buildHorse({ id: 'foal', damId: 'bella', damName: 'Bella' }),
    { damName: 'Bella' },
  ],
  ['keeps another horse’s note', 'notes', factories.buildNote({ horseId: 'casimir' }), { version: 1 }],
])('deleting a horse %s', async (_description, collection, record, expectedFields) => {
  const { stableId, getRecord } = await seedCollections({ [collection]: [record] });

  await deleteBella(stableId);

  expect(await getRecord(collection, record.id)).toMatchObject(expectedFields);
});

test('deleting a mare removes her cycle lock', async () => {
  const { stableId } = await seedCollections({});
  await writeDocument(`stables/${stableId}/mareLocks/bella`, { cycleId: 'cycle' });

  await deleteBella(stableId);

  expect(await readDocument(`stables/${stableId}/mareLocks/bella`)).toBeNull();
});

test('a second run of the cascade writes nothing', async () => {
  const { stableId, getRecord } = await seedCollections({
    saleListings: [factories.buildSaleListing({ id: 'listing', status: 'published', mediaIds: ['photo'] })],
  });

  await deleteBella(stableId);
  await deleteBella(stableId);

  expect((await getRecord('saleListings', 'listing')).version).toBe(2);
});

test('the cascade deletes 2,000 notes', async () => {
  const { stableId } = await seedCollections({
    notes: Array.from({ length: 2000 }, () => factories.buildNote()),
  });

  await deleteBella(stableId);

  expect(await listServerRecords(stableId, 'notes')).toEqual([]);
});

test('with the S3 server down, the cascade deletes the records and then fails so that it is retried', async () => {
  const { stableId } = await seedCollections({ notes: [factories.buildNote()] });
  const objectStorage = { removePrefix: () => Promise.reject(new Error('ECONNREFUSED')) };

  await expect(deleteBella(stableId, objectStorage)).rejects.toThrow('ECONNREFUSED');

  expect(await listServerRecords(stableId, 'notes')).toEqual([]);
});
