import { screen } from '@testing-library/react-native';
import { toDueFields } from '../../src/domain/tasks/dueDates';
import { getToday } from '../../src/domain/time/calendar';
import { fillField, openTab, pressControl } from '../support/app';
import { openEmulatorApp } from '../support/emulatorApp';
import { listServerRecords, readServerRecord, seedRecords, seedStable } from '../support/emulatorData';
import { buildEmbryo, buildFeedPlanItem, buildHorse, buildTask } from '../support/factories';
import { DONE_TAB_POINT, dragCard } from '../support/taskBoard';
import { waitUntil } from '../support/waitUntil';

/** Opens the app on a stable with the mares Bella and Hazel and one `record` of `collection`. */
async function openStable(collection, record) {
  const { stableId, owner } = await seedStable();
  await seedRecords(stableId, 'horses', [buildHorse(), buildHorse({ id: 'hazel', name: 'Hazel' })]);
  await seedRecords(stableId, collection, [record]);
  await openEmulatorApp(owner);
  return stableId;
}

async function transferEmbryoToHazel() {
  const stableId = await openStable('embryos', buildEmbryo({ id: 'embryo' }));
  await pressControl('Breeding');
  await pressControl('Embryos', 'radio');
  await pressControl(/B-26-1/);
  await pressControl('Start cycle from embryo');
  await pressControl('Hazel', 'radio');
  await pressControl('Save');
  await waitUntil(async () => (await listServerRecords(stableId, 'breedingCycles')).length > 0);
  return stableId;
}

test('check 5: dragging a daily task to Done puts a new instance due tomorrow in To do', async () => {
  const dueFields = toDueFields({ dueDate: getToday('Europe/London'), dueTime: '08:00' }, 'Europe/London');
  const stableId = await openStable('tasks', buildTask({ id: 'task', recurrence: 'daily', ...dueFields }));
  await openTab('Tasks');
  await screen.findByRole('checkbox', { name: 'Muck out' });

  await dragCard(0, DONE_TAB_POINT);

  expect(await screen.findByText('Tomorrow 08:00')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Done 1' })).toBeOnTheScreen();
  const nextTask = await waitUntil(() => readServerRecord(stableId, 'tasks', '000001_task'));
  expect(nextTask).toMatchObject({ status: 'todo', parentTaskId: 'task' });
});

test('check 6: a feeding shows as given, and a second tap adds no log', async () => {
  const stableId = await openStable('feedPlanItems', buildFeedPlanItem());
  await openTab('Feed');
  await pressControl('Morning');

  await pressControl('Given: Oats for Bella', 'checkbox');
  await pressControl('Given: Oats for Bella', 'checkbox');

  expect(screen.getByRole('checkbox', { name: 'Given: Oats for Bella' })).toBeChecked();
  await waitUntil(async () => (await listServerRecords(stableId, 'feedLogs')).length > 0);
  expect(await listServerRecords(stableId, 'feedLogs')).toMatchObject([{ product: 'Oats', version: 1 }]);
});

test('check 7: a cycle from an embryo is an open transfer, and the embryo is transferred', async () => {
  const stableId = await transferEmbryoToHazel();

  expect(await screen.findByText('Embryo transferred')).toBeOnTheScreen();
  expect(await listServerRecords(stableId, 'breedingCycles')).toMatchObject([
    { mareId: 'hazel', status: 'open', method: 'embryoTransfer', sourceEmbryoId: 'embryo' },
  ]);
  expect(await readServerRecord(stableId, 'embryos', 'embryo')).toMatchObject({
    status: 'transferred',
    recipientMareId: 'hazel',
  });
});

test('check 8: a second cycle for that mare is rejected with a message', async () => {
  const stableId = await transferEmbryoToHazel();
  await pressControl('Back');
  await pressControl('Back');
  await pressControl('Mares', 'radio');

  await pressControl('New cycle');
  await pressControl('Mare');
  await pressControl('Hazel', 'radio');
  await fillField('Stallion', 'Darco');
  await pressControl('Save');

  expect(
    await screen.findByText('Hazel already has an open cycle. Close it before you start another.'),
  ).toBeOnTheScreen();
  expect(await listServerRecords(stableId, 'breedingCycles')).toHaveLength(1);
});
