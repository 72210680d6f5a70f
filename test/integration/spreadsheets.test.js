import { readSpreadsheet } from '../../src/domain/horseImport/sheets';
import { DAY_MS } from '../../src/domain/time/calendar';
import { exportRecords } from '../../src/store/export/thunks';
import { importHorses } from '../../src/store/horseImport/thunks';
import { startClient } from '../support/client';
import { listServerRecords, seedRecords, seedStable } from '../support/emulatorData';
import { createEmulatorDevice } from '../support/emulatorDevice';
import { buildHorse, buildTask } from '../support/factories';

test('the rules accept an import of several mutations of fully described horses', async () => {
  const { stableId, manager } = await seedStable();
  const client = await startClient(await createEmulatorDevice(), manager);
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
  const { stableId, manager } = await seedStable();
  await seedRecords(stableId, 'tasks', [
    buildTask({ title: 'Last year’s shoeing', status: 'done', completedAt: Date.now() - 365 * DAY_MS }),
  ]);
  const client = await startClient(await createEmulatorDevice(), manager);

  await client.dispatch(exportRecords(() => {}));

  const [{ fileName, bytes }] = client.services.documents.sharedFiles;
  const { rows } = readSpreadsheet({ name: fileName, bytes }).find(({ name }) => name === 'Tasks');
  expect(rows[1].cells).toContain('Last year’s shoeing');
});
