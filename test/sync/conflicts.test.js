import { selectHorse } from '../../src/store/horses/selectors';
import { selectPromptedConflict, selectQueuedCount } from '../../src/store/mutations/selectors';
import { discardMyChanges, keepMyChanges } from '../../src/store/slices/mutationQueue';
import { startMemoryClient } from '../support/client';
import { buildHorse } from '../support/factories';
import { editBella } from '../support/horseEdits';
import { createMemoryStable } from '../support/memoryStable';

/** Makes `myEdits` offline while someone else writes `theirFields`, and waits for the prompt. */
async function createConflict({ horse = buildHorse(), myEdits, theirFields }) {
  const stable = createMemoryStable({ horses: [horse] });
  const client = await startMemoryClient(stable);
  await client.setOnline(false);
  myEdits.forEach((fields) => editBella(client, fields));
  stable.updateRecord('horses', 'bella', theirFields);
  await client.setOnline(true);
  return { stable, client, conflict: await client.waitForState(selectPromptedConflict) };
}

async function resolveWithMine(edits) {
  const { stable, client, conflict } = await createConflict(edits);
  client.dispatch(keepMyChanges(conflict));
  await client.waitForEmptyQueue();
  return stable.getRecord('horses', 'bella');
}

test('a conflict writes nothing until it is answered', async () => {
  const { stable } = await createConflict({ myEdits: [{ name: 'Mine' }], theirFields: { name: 'Theirs' } });

  expect(stable.getRecord('horses', 'bella')).toMatchObject({ name: 'Theirs', version: 2 });
});

test('Keep mine writes only my fields over theirs', async () => {
  const horse = await resolveWithMine({
    myEdits: [{ name: 'Mine' }],
    theirFields: { name: 'Theirs', colour: 'Bay' },
  });

  expect(horse).toMatchObject({ name: 'Mine', colour: 'Bay' });
});

test('Keep mine answers for every queued edit of the record', async () => {
  const horse = await resolveWithMine({
    myEdits: [{ name: 'Mine' }, { breed: 'KWPN' }],
    theirFields: { colour: 'Bay' },
  });

  expect(horse).toMatchObject({ name: 'Mine', breed: 'KWPN', colour: 'Bay' });
});

test('Keep mine applies my additions and removals to their list', async () => {
  const horse = await resolveWithMine({
    horse: buildHorse({ photoIds: ['kept', 'removedByMe', 'removedByThem'] }),
    myEdits: [{ photoIds: ['kept', 'removedByThem', 'addedByMe'] }],
    theirFields: { photoIds: ['kept', 'removedByMe', 'addedByThem'] },
  });

  expect(horse.photoIds).toEqual(['kept', 'addedByMe', 'addedByThem']);
});

test('Keep mine does not merge two edits into a breeding-only gelding', async () => {
  const horse = await resolveWithMine({ myEdits: [{ sex: 'gelding' }], theirFields: { breedingOnly: true } });

  expect(horse).toMatchObject({ sex: 'gelding', breedingOnly: false });
});

test('Keep mine deletes a record that someone else edited', async () => {
  const horse = await resolveWithMine({ myEdits: [{ deleted: true }], theirFields: { colour: 'Bay' } });

  expect(horse.deleted).toBe(true);
});

test('Use theirs drops every queued edit of the record', async () => {
  const { client, conflict } = await createConflict({
    myEdits: [{ name: 'Mine' }, { breed: 'KWPN' }],
    theirFields: { name: 'Theirs' },
  });

  client.dispatch(discardMyChanges(conflict));

  expect(client.select(selectQueuedCount)).toBe(0);
  expect(client.select(selectHorse, 'bella')).toMatchObject({ name: 'Theirs', breed: null });
});

test('an unanswered conflict survives a restart', async () => {
  const { client } = await createConflict({ myEdits: [{ name: 'Mine' }], theirFields: { name: 'Theirs' } });
  await client.setOnline(false);

  const restartedClient = await client.restartApp();

  expect(restartedClient.select(selectPromptedConflict).serverRecord.name).toBe('Theirs');
});
