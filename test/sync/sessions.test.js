import { selectHorse, selectHorses } from '../../src/store/horses/selectors';
import { selectQueuedCount } from '../../src/store/mutations/selectors';
import { selectRecords } from '../../src/store/records/selectors';
import { selectAccessNotice, selectSessionStatus } from '../../src/store/session/selectors';
import { signIn, signOut } from '../../src/store/session/thunks';
import { switchStable } from '../../src/store/slices/session';
import { startMemoryClient } from '../support/client';
import { buildHorse, buildNote, buildTask } from '../support/factories';
import { editBella } from '../support/horseEdits';
import { createMemoryStable, getMemoryAccount } from '../support/memoryStable';
import { readStoredText } from '../support/storedText';

let stable;

beforeEach(() => {
  stable = createMemoryStable({
    horses: [buildHorse(), buildHorse({ id: 'casimir', name: 'Casimir' })],
    notes: [buildNote({ text: 'Left fore is warm' })],
  });
});

async function startClientWithExpiredQueue() {
  const client = await startMemoryClient(stable);
  await client.setOnline(false);
  editBella(client, { name: 'Bella Donna' });
  await client.services.auth.signOut();
  await client.setOnline(true);
  return client;
}

test('signing out removes the records and the queue from the phone', async () => {
  const client = await startMemoryClient(stable);
  await client.setOnline(false);
  editBella(client, { name: 'Bella Donna' });

  await client.dispatch(signOut());

  expect(await readStoredText(client)).not.toMatch(/Bella|Hilltop|anna/);
});

test('an expired sign-in keeps the queue and sends it after the next sign-in', async () => {
  const client = await startClientWithExpiredQueue();

  await client.dispatch(signIn(getMemoryAccount('anna')));

  await client.waitForEmptyQueue();
  expect(stable.getRecord('horses', 'bella').name).toBe('Bella Donna');
});

test('a second account on the phone gets neither the records nor the queue of the first', async () => {
  const client = await startClientWithExpiredQueue();

  await client.dispatch(signIn(getMemoryAccount('okafor')));

  await client.waitForStable();
  expect(client.select(selectHorses).map(({ name }) => name)).toEqual(['Bella']);
  expect(client.select(selectQueuedCount)).toBe(0);
});

test('an edit of one stable is sent while another is open', async () => {
  createMemoryStable({}, { server: stable.server, stableId: 'valley' });
  const client = await startMemoryClient(stable);
  await client.setOnline(false);
  editBella(client, { name: 'Bella Donna' });

  client.dispatch(switchStable('valley'));
  await client.setOnline(true);

  await client.waitForEmptyQueue();
  await client.waitForStable();
  expect(stable.getRecord('horses', 'bella').name).toBe('Bella Donna');
  expect(client.select(selectHorses)).toEqual([]);
});

test('unsharing a horse purges it and its notes from the phone', async () => {
  const client = await startMemoryClient(stable, 'okafor');

  stable.updateRecord('members', 'okafor', { sharedHorseIds: [] });

  expect(await client.waitForState(selectAccessNotice)).toBe(
    '1 horse is no longer shared with you at Hilltop.',
  );
  expect(await readStoredText(client)).not.toMatch(/Bella|Left fore/);
});

test('a lowered role purges what the new role may not read', async () => {
  const client = await startMemoryClient(stable, 'tom');

  stable.updateRecord('members', 'tom', { role: 'limited', sharedHorseIds: ['bella'] });

  await client.waitForState(selectAccessNotice);
  expect(client.select(selectHorse, 'bella').name).toBe('Bella');
  expect(await readStoredText(client)).not.toContain('Casimir');
});

test('a lowered role in a stable that is not open purges its cache', async () => {
  createMemoryStable({}, { server: stable.server, stableId: 'valley' });
  const client = await startMemoryClient(stable, 'tom');
  client.dispatch(switchStable('valley'));
  await client.waitForStable();

  stable.updateRecord('members', 'tom', { role: 'limited' });

  await client.waitForState(selectAccessNotice);
  expect(await readStoredText(client)).not.toContain('Casimir');
});

test('removal from the stable purges its records from the phone', async () => {
  const client = await startMemoryClient(stable, 'tom');

  stable.updateRecord('members', 'tom', { status: 'removed' });

  await client.waitForState((state) => selectSessionStatus(state) === 'noStable');
  expect(await readStoredText(client)).not.toMatch(/Bella|Casimir/);
});

test('a task that is reassigned leaves the phone of a limited member', async () => {
  stable.addRecord('tasks', buildTask({ id: 'scan', assigneeId: 'okafor' }));
  const client = await startMemoryClient(stable, 'okafor');
  expect(client.select(selectRecords, 'tasks')).toHaveLength(1);

  stable.updateRecord('tasks', 'scan', { assigneeId: 'tom' });

  await client.waitForState((state) => selectRecords(state, 'tasks').length === 0);
  expect(await readStoredText(client)).not.toContain('Muck out');
});
