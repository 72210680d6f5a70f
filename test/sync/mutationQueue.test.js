import { buildCreate, buildDelete, buildUpdate } from '../../src/domain/records/changes';
import { selectHorse } from '../../src/store/horses/selectors';
import { selectIsQueued, selectRejections } from '../../src/store/mutations/selectors';
import { saveEdit } from '../../src/store/mutations/thunks';
import { startMemoryClient } from '../support/client';
import { buildHorse, buildTackItem } from '../support/factories';
import { editBella } from '../support/horseEdits';
import { createMemoryStable } from '../support/memoryStable';

let stable;
let client;

beforeEach(async () => {
  stable = createMemoryStable({ horses: [buildHorse()] });
  client = await startMemoryClient(stable);
  await client.setOnline(false);
});

async function reconnectClient() {
  await client.setOnline(true);
  await client.waitForEmptyQueue();
}

test('an offline edit shows at once and is queued', () => {
  editBella(client, { name: 'Bella Donna' });

  expect(client.select(selectHorse, 'bella').name).toBe('Bella Donna');
  expect(client.select(selectIsQueued, 'bella')).toBe(true);
});

test('an edit that changes nothing is not queued', () => {
  editBella(client, { name: 'Bella' });

  expect(client.select(selectIsQueued, 'bella')).toBe(false);
});

test('a queued edit survives a restart and is then sent', async () => {
  editBella(client, { name: 'Bella Donna' });

  client = await client.restartApp();
  await reconnectClient();

  expect(stable.getRecord('horses', 'bella')).toMatchObject({
    name: 'Bella Donna',
    version: 2,
    updatedBy: 'anna',
  });
});

test('successive edits of one record apply in order without a conflict', async () => {
  for (let index = 1; index <= 8; index += 1) {
    editBella(client, { name: `Bella ${index}` });
  }

  await reconnectClient();

  expect(stable.getRecord('horses', 'bella')).toMatchObject({ name: 'Bella 8', version: 9 });
});

test('a form opened before another edit of the same client does not conflict with it', async () => {
  const formBaseRecord = client.select(selectHorse, 'bella');
  editBella(client, { colour: 'Bay' });
  editBella(client, { name: 'Bella Donna' }, formBaseRecord);

  await reconnectClient();

  expect(stable.getRecord('horses', 'bella')).toMatchObject({ name: 'Bella Donna', colour: 'Bay' });
});

test('a record that is created and deleted offline ends as a tombstone', async () => {
  client.dispatch(
    saveEdit({ label: 'Add', changes: [buildCreate('horses', 'ember', { name: 'Ember', sex: 'mare' })] }),
  );
  client.dispatch(
    saveEdit({ label: 'Delete', changes: [buildDelete('horses', client.select(selectHorse, 'ember'))] }),
  );

  await reconnectClient();

  expect(stable.getRecord('horses', 'ember')).toMatchObject({ name: 'Ember', deleted: true, version: 2 });
});

test('a retry after a lost reply applies the edit once', async () => {
  client.services.database.lostReplyCount = 1;
  editBella(client, { name: 'Bella Donna' });

  await reconnectClient();

  expect(stable.getRecord('horses', 'bella').version).toBe(2);
});

test('an edit whose reply was lost does not hide a later edit by someone else', async () => {
  client.services.database.lostReplyCount = Infinity;
  editBella(client, { name: 'Bella Donna' });
  await client.setOnline(true);
  await client.waitForState((state) => selectHorse(state, 'bella').version === 2);

  stable.updateRecord('horses', 'bella', { name: 'Bella II' });
  await client.waitForState((state) => selectHorse(state, 'bella').version === 3);

  expect(client.select(selectHorse, 'bella').name).toBe('Bella II');
});

test('an edit to the value that someone else already set is dropped without a prompt', async () => {
  editBella(client, { colour: 'Bay' });
  stable.updateRecord('horses', 'bella', { colour: 'Bay' });

  await reconnectClient();

  expect(stable.getRecord('horses', 'bella')).toMatchObject({ version: 2, updatedBy: 'tom' });
});

test('an edit of a deleted record is rejected with what was typed', async () => {
  editBella(client, { name: 'Bella Donna' });
  stable.updateRecord('horses', 'bella', { deleted: true });

  await reconnectClient();

  expect(client.select(selectRejections)).toMatchObject([
    {
      reason: 'Someone deleted this before your change was sent.',
      changes: [{ changedFields: { name: 'Bella Donna' } }],
    },
  ]);
});

test('a rejected mutation writes none of its changes', async () => {
  const changes = [
    buildUpdate('horses', client.select(selectHorse, 'bella'), { colour: 'Bay' }),
    buildCreate('tackItems', 'saddle', buildTackItem()),
  ];
  client.dispatch(saveEdit({ label: 'Edit Bella', changes }));
  stable.updateRecord('horses', 'bella', { deleted: true });

  await reconnectClient();

  expect(stable.listRecords('tackItems')).toEqual([]);
});
