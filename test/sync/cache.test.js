import { DAY_MS, HOUR_MS } from '../../src/domain/time/calendar';
import { selectHorse, selectHorses } from '../../src/store/horses/selectors';
import { selectRecord, selectRecords } from '../../src/store/records/selectors';
import { receiveRecords } from '../../src/store/slices/records';
import { startMemoryClient } from '../support/client';
import { buildHorse, buildNote, buildTask } from '../support/factories';
import { editBella } from '../support/horseEdits';
import { createMemoryStable } from '../support/memoryStable';
import { shiftPhoneClock } from '../support/phoneClock';

const listIds = (records) => records.map(({ id }) => id).sort();

function buildDoneTask(id, dayCount) {
  const completedAt = Date.now() - dayCount * DAY_MS;
  return buildTask({ id, status: 'done', completedAt, completedBy: 'tom', updatedAt: completedAt });
}

test('an edit reaches a second client', async () => {
  const stable = createMemoryStable({ horses: [buildHorse()] });
  const [editor, observer] = await Promise.all([startMemoryClient(stable), startMemoryClient(stable, 'tom')]);

  editBella(editor, { name: 'Bella Donna' });

  await observer.waitForState((state) => selectHorse(state, 'bella').version === 2);
  expect(observer.select(selectHorse, 'bella').name).toBe('Bella Donna');
});

test('an offline start shows the cache', async () => {
  const client = await startMemoryClient(createMemoryStable({ horses: [buildHorse()] }));
  await client.setOnline(false);

  const restartedClient = await client.restartApp();

  await restartedClient.waitForStable();
  expect(listIds(restartedClient.select(selectHorses))).toEqual(['bella']);
});

test('reopening does not read unchanged records again', async () => {
  const notes = Array.from({ length: 200 }, (_, index) =>
    buildNote({ updatedAt: Date.now() - (index + 1) * HOUR_MS }),
  );
  const stable = createMemoryStable({ notes });
  const client = await startMemoryClient(stable);
  await client.setOnline(false);
  const restartedClient = await client.restartApp();
  stable.addRecord('notes', buildNote({ id: 'new' }));
  client.services.database.readCount = 0;

  await restartedClient.setOnline(true);

  await restartedClient.waitForState(selectRecord, 'notes', 'new');
  // The new note, the note at the cursor, the user's membership and the four members.
  expect(client.services.database.readCount).toBe(7);
});

test('a lower version never replaces a higher one', async () => {
  const client = await startMemoryClient(createMemoryStable({ horses: [buildHorse({ version: 3 })] }));

  client.dispatch(
    receiveRecords({
      stableId: 'hilltop',
      collection: 'horses',
      records: [buildHorse({ name: 'Stale', version: 2 })],
    }),
  );

  expect(client.select(selectHorse, 'bella').name).toBe('Bella');
});

test('a record keeps its identity when another one is edited', async () => {
  const horses = [buildHorse(), buildHorse({ id: 'ember', name: 'Ember' })];
  const client = await startMemoryClient(createMemoryStable({ horses }));
  const ember = client.select(selectHorse, 'ember');

  editBella(client, { name: 'Bella Donna' });
  await client.waitForEmptyQueue();

  expect(client.select(selectHorse, 'ember')).toBe(ember);
});

test('the first load leaves out records that are older than their window', async () => {
  const tasks = [buildTask({ id: 'open' }), buildDoneTask('recent', 6), buildDoneTask('old', 8)];

  const client = await startMemoryClient(createMemoryStable({ tasks }));

  expect(listIds(client.select(selectRecords, 'tasks'))).toEqual(['open', 'recent']);
});

test('a malformed document is left out of its list', async () => {
  const horses = [buildHorse(), { ...buildHorse({ id: 'malformed' }), name: 42 }];

  const client = await startMemoryClient(createMemoryStable({ horses }));

  expect(listIds(client.select(selectHorses))).toEqual(['bella']);
});

test('a malformed list element is left out of its record', async () => {
  const client = await startMemoryClient(
    createMemoryStable({ horses: [{ ...buildHorse(), tags: ['Livery', { x: 1 }] }] }),
  );

  expect(client.select(selectHorse, 'bella').tags).toEqual(['Livery']);
});

test.each([DAY_MS, -DAY_MS])('a phone whose clock is off by %d ms misses no change', async (offsetMs) => {
  const stable = createMemoryStable({ horses: [buildHorse()] });
  shiftPhoneClock(offsetMs);
  const client = await startMemoryClient(stable);
  editBella(client, { colour: 'Bay' });
  await client.waitForEmptyQueue();
  await client.setOnline(false);
  stable.updateRecord('horses', 'bella', { name: 'Bella II' });

  await client.setOnline(true);

  await client.waitForState((state) => selectHorse(state, 'bella').version === 3);
  expect(client.select(selectHorse, 'bella')).toMatchObject({ name: 'Bella II', colour: 'Bay' });
});

test('a phone that returns after 60 days loads the current window and not the history', async () => {
  const stable = createMemoryStable({ tasks: [buildTask({ id: 'wasOpen' })] });
  const client = await startMemoryClient(stable);
  await client.setOnline(false);
  shiftPhoneClock(60 * DAY_MS);
  [buildDoneTask('wasOpen', 59), buildDoneTask('history', 30), buildDoneTask('recent', 1)].forEach((task) =>
    stable.addRecord('tasks', task),
  );

  await client.setOnline(true);

  await client.waitForState(selectRecord, 'tasks', 'recent');
  expect(listIds(client.select(selectRecords, 'tasks'))).toEqual(['recent']);
});
