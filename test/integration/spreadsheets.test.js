import { readSpreadsheet } from '../../src/domain/horseImport/sheets';
import { DAY_MS } from '../../src/domain/time/calendar';
import { exportRecords } from '../../src/store/export/thunks';
import { importHorses } from '../../src/store/horseImport/thunks';
import { createTask } from '../../src/store/tasks/thunks';
import { startClient } from '../support/client';
import { listServerRecords, seedRecords, seedStable } from '../support/emulatorData';
import { createEmulatorDevice } from '../support/emulatorDevice';
import { buildHorse, buildTask } from '../support/factories';

async function exportTaskTitles(client) {
  await client.dispatch(exportRecords());
  const [{ fileName, bytes }] = client.services.documents.sharedFiles;
  const [header, ...rows] = readSpreadsheet({ name: fileName, bytes }).find(
    ({ name }) => name === 'Tasks',
  ).rows;
  return rows.map(({ cells }) => cells[header.cells.indexOf('Task')]);
}

test('the rules accept an import of several mutations of fully described horses', async () => {
  const { stableId, owner } = await seedStable();
  const client = await startClient(await createEmulatorDevice(), owner);
  const fields = {
    dateOfBirth: '2015-04-14',
    breed: 'KWPN',
    colour: 'Bay',
    heightCm: 168,
    microchip: '1',
    sireName: 'Sire',
    damName: 'Dam',
  };

  await client.dispatch(
    importHorses(Array.from({ length: 21 }, (_, index) => buildHorse({ ...fields, name: `Horse ${index}` }))),
  );

  await client.waitForEmptyQueue();
  expect(await listServerRecords(stableId, 'horses')).toHaveLength(21);
});

test('the export includes history that is not cached', async () => {
  const { stableId, owner } = await seedStable();
  await seedRecords(stableId, 'tasks', [
    buildTask({ title: 'Last year’s shoeing', status: 'done', completedAt: Date.now() - 365 * DAY_MS }),
  ]);
  const client = await startClient(await createEmulatorDevice(), owner);

  expect(await exportTaskTitles(client)).toEqual(['Last year’s shoeing']);
});

test('the export includes an undated task and a queued one', async () => {
  const { stableId, owner } = await seedStable();
  await seedRecords(stableId, 'tasks', [buildTask({ title: 'Undated' })]);
  const client = await startClient(await createEmulatorDevice(), owner);
  // With sync stopped, the new task stays in the queue.
  await client.closeApp();
  client.dispatch(createTask({ title: 'Queued' }));

  expect(await exportTaskTitles(client)).toEqual(['Undated', 'Queued']);
});
