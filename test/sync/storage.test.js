import { setTimeout as sleep } from 'node:timers/promises';
import { selectHorse } from '../../src/store/horses/selectors';
import {
  selectHasUnreadableQueue,
  selectIsStorageWritable,
  selectQueuedCount,
} from '../../src/store/mutations/selectors';
import { selectRecords } from '../../src/store/records/selectors';
import { pruneRecords } from '../../src/store/records/thunks';
import { launchClient, startMemoryClient } from '../support/client';
import { buildHorse, buildNote } from '../support/factories';
import { editBella } from '../support/horseEdits';
import { createMemoryStable } from '../support/memoryStable';

const QUEUE_KEY = 'forelock/users/anna/mutationQueue/0';
// Longer than the default timeout of redux-persist, after which it would overwrite storage.
const SLOW_READ_MS = 5200;

/** Returns a closed, offline client whose storage holds Bella and one queued edit of her name. */
async function createClosedClient() {
  const client = await startMemoryClient(createMemoryStable({ horses: [buildHorse()] }));
  await client.setOnline(false);
  editBella(client, { name: 'Bella Donna' });
  await client.closeApp();
  return client;
}

function interceptQueueRead({ storage }, beforeRead) {
  const { getItem } = storage;
  return jest.spyOn(storage, 'getItem').mockImplementation(async (key) => {
    if (key === QUEUE_KEY) {
      await beforeRead();
    }
    return getItem(key);
  });
}

test('slow storage loses no queued edit', async () => {
  const device = await createClosedClient();
  interceptQueueRead(device.services, () => sleep(SLOW_READ_MS));

  const client = await launchClient(device);

  expect(client.select(selectQueuedCount)).toBe(1);
});

test('a corrupt queue is reported', async () => {
  const device = await createClosedClient();
  device.services.storage.values.set(QUEUE_KEY, '{"formatVersion":1,"val');

  const client = await launchClient(device);

  expect(client.select(selectHasUnreadableQueue)).toBe(true);
});

test('a corrupt queue is never overwritten', async () => {
  const device = await createClosedClient();
  device.services.storage.values.set(QUEUE_KEY, '{"formatVersion":1,"val');
  const client = await launchClient(device);
  await client.waitForStable();

  editBella(client, { colour: 'Bay' });
  await client.closeApp();

  expect(device.services.storage.values.get(QUEUE_KEY)).toBe('{"formatVersion":1,"val');
});

test('a queue that was unreadable for one launch is merged with the edits made since', async () => {
  const device = await createClosedClient();
  const failingRead = interceptQueueRead(device.services, () => Promise.reject(new Error('I/O error')));
  const client = await launchClient(device);
  await client.waitForStable();
  editBella(client, { colour: 'Bay' });
  failingRead.mockRestore();

  const restartedClient = await client.restartApp();

  await restartedClient.waitForStable();
  expect(restartedClient.select(selectHorse, 'bella')).toMatchObject({ name: 'Bella Donna', colour: 'Bay' });
});

test('a corrupt partition is loaded again from the server', async () => {
  const stable = createMemoryStable({
    notes: [buildNote({ updatedAt: 1 }), buildNote({ horseId: 'ember' })],
  });
  const device = await startMemoryClient(stable);
  await device.closeApp();
  device.services.storage.values.set('forelock/users/anna/stables/hilltop/records/notes/bella', 'corrupt');

  const client = await launchClient(device);

  await client.waitForStable();
  expect(client.select(selectRecords, 'notes')).toHaveLength(2);
});

test('a partition without records is removed from storage', async () => {
  const client = await launchClient(await createClosedClient());

  client.dispatch(pruneRecords('horses', () => false));
  await client.store.persistor.flush();

  const keys = await client.services.storage.getAllKeys();
  expect(keys.filter((key) => key.includes('/records/horses/'))).toEqual([]);
});

test('an edit made while storage is full is stored once there is space', async () => {
  const client = await startMemoryClient(createMemoryStable({ horses: [buildHorse()] }));
  await client.setOnline(false);
  client.services.storage.capacityBytes = 0;
  editBella(client, { name: 'Bella Donna' });
  await client.waitForState((state) => !selectIsStorageWritable(state));

  client.services.storage.capacityBytes = Infinity;
  await client.waitForState(selectIsStorageWritable);

  expect((await client.restartApp()).select(selectQueuedCount)).toBe(1);
});

describe('a partition over the Android value limit', () => {
  const text = '🐴é'.repeat(1300);
  let client;

  beforeEach(async () => {
    const notes = Array.from({ length: 500 }, () => buildNote({ text }));
    const firstClient = await startMemoryClient(createMemoryStable({ notes }));
    await firstClient.setOnline(false);
    client = await firstClient.restartApp();
    await client.waitForStable();
  });

  test('is stored in values under 1 MB', () => {
    const byteCounts = [...client.services.storage.values.values()].map((value) => Buffer.byteLength(value));

    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  });

  test('is read back whole', () => {
    expect(client.select(selectRecords, 'notes').filter((note) => note.text === text)).toHaveLength(500);
  });
});
