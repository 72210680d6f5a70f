import { selectHorse, selectHorses } from '../../src/store/horses/selectors';
import {
  selectPromptedConflict,
  selectQueuedCount,
  selectRejections,
} from '../../src/store/mutations/selectors';
import { selectRecords } from '../../src/store/records/selectors';
import { launchClient, startClient } from '../support/client';
import { readServerRecord, seedMember, seedRecords, seedStable } from '../support/emulatorData';
import { createEmulatorDevice } from '../support/emulatorDevice';
import { buildHorse, buildMember, buildTackItem } from '../support/factories';
import { editBella } from '../support/horseEdits';

let stableId;
let owner;

beforeEach(async () => {
  ({ stableId, owner } = await seedStable());
  await seedRecords(stableId, 'horses', [buildHorse()]);
});

/** Queues an edit as a member, changes their membership to `memberFields`, and reconnects. */
async function sendEditAfterMembershipChange(memberFields) {
  const member = await seedMember(stableId);
  const client = await startClient(await createEmulatorDevice(), member);
  await client.setOnline(false);
  editBella(client, { name: 'Bella Donna' });
  await seedRecords(stableId, 'members', [
    buildMember({ id: member.id, userId: member.id, version: 2, ...memberFields }),
  ]);
  await client.setOnline(true);
  await client.waitForEmptyQueue();
  return client;
}

test('an edit that the rules deny is rolled back with a reason', async () => {
  const client = await sendEditAfterMembershipChange({ role: 'limited', sharedHorseIds: ['bella'] });

  expect(client.select(selectHorse, 'bella').name).toBe('Bella');
  expect(client.select(selectRejections)[0].reason).toBe(
    'You don’t have permission to make this change, or it’s no longer allowed.',
  );
});

test('a member who was removed with a queue can still read what they typed', async () => {
  const client = await sendEditAfterMembershipChange({ status: 'removed' });

  expect(client.select(selectRejections)).toMatchObject([
    { changes: [{ changedFields: { name: 'Bella Donna' } }] },
  ]);
});

test('the loser of a simultaneous edit gets a conflict and not a rejection', async () => {
  const accounts = [owner, await seedMember(stableId)];
  const clients = await Promise.all(
    accounts.map(async (account) => startClient(await createEmulatorDevice(), account)),
  );

  clients.forEach((client, index) => editBella(client, { name: `Bella ${index}` }));

  await Promise.all(
    clients.map((client) =>
      client.waitForState((state) => selectQueuedCount(state) === 0 || selectPromptedConflict(state)),
    ),
  );
  expect(clients.filter((client) => client.select(selectPromptedConflict))).toHaveLength(1);
  expect((await readServerRecord(stableId, 'horses', 'bella')).version).toBe(2);
});

test('a start on a dead connection that is reported as online keeps the cache', async () => {
  const client = await startClient(
    await createEmulatorDevice(),
    await seedMember(stableId, { role: 'limited', sharedHorseIds: ['bella'] }),
  );
  await client.closeApp();
  await client.setOnline(false);
  client.services.network.setValue(true);

  const restartedClient = await launchClient(client);

  await restartedClient.waitForStable();
  await expect(client.services.database.getDocument(`stables/${stableId}`)).rejects.toMatchObject({
    code: 'unavailable',
  });
  expect(restartedClient.select(selectHorses)).toHaveLength(1);
});

test('a first load reads a collection that is larger than one page', async () => {
  await seedRecords(
    stableId,
    'tackItems',
    Array.from({ length: 1100 }, () => buildTackItem()),
  );

  const client = await startClient(await createEmulatorDevice(), owner);

  expect(client.select(selectRecords, 'tackItems')).toHaveLength(1100);
});
