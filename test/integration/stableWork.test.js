// The real thunks of tasks, feed and breeding against the real rules.
import { selectEmbryos } from '../../src/store/breeding/selectors';
import { addBreedingEvent, closeCycle, startCycle, undoLatestEvent } from '../../src/store/breeding/thunks';
import { selectRejections } from '../../src/store/mutations/selectors';
import { createFeedLogs } from '../../src/store/nutrition/thunks';
import { completeTask, undoTaskMove } from '../../src/store/tasks/thunks';
import { startClient } from '../support/client';
import { listServerRecords, seedMember, seedRecords, seedStable } from '../support/emulatorData';
import { createEmulatorDevice } from '../support/emulatorDevice';
import { buildEmbryo, buildFeedPlanItem, buildHorse, buildTask } from '../support/factories';

const CLIENT_COUNT = 10;
const CYCLE_FIELDS = { mareId: 'mare0', method: 'ai', stallionName: 'Emerald', startDate: '2027-01-01' };
let stableId;

async function startMemberClient() {
  return startClient(await createEmulatorDevice(), await seedMember(stableId));
}

/** Dispatches `createThunk(index)` on ten clients at once, and returns the reasons of those that lost. */
async function raceClients(createThunk) {
  const clients = await Promise.all(Array.from({ length: CLIENT_COUNT }, () => startMemberClient()));
  clients.forEach((client, index) => client.dispatch(createThunk(index)));
  await Promise.all(clients.map((client) => client.waitForEmptyQueue()));
  return clients.flatMap((client) => client.select(selectRejections)).map(({ reason }) => reason);
}

beforeEach(async () => {
  ({ stableId } = await seedStable());
  await seedRecords(
    stableId,
    'horses',
    Array.from({ length: CLIENT_COUNT }, (_, index) => buildHorse({ id: `mare${index}` })),
  );
});

test('of ten clients that race to log one feeding, exactly one wins', async () => {
  const items = await seedRecords(stableId, 'feedPlanItems', [buildFeedPlanItem({ horseId: 'mare0' })]);

  const reasons = await raceClients(() => createFeedLogs({ items, date: '2027-01-09' }));

  expect(await listServerRecords(stableId, 'feedLogs')).toMatchObject([{ version: 1 }]);
  expect(reasons).toEqual(Array(9).fill(expect.stringContaining('Tom had already given Oats to Bella')));
});

test('of ten clients that race for one mare, exactly one wins', async () => {
  const reasons = await raceClients(() => startCycle(CYCLE_FIELDS));

  expect(await listServerRecords(stableId, 'breedingCycles')).toHaveLength(1);
  expect(reasons).toEqual(
    Array(9).fill('Bella already has an open cycle. Close it before you start another.'),
  );
});

test('of ten clients that race for one embryo, exactly one wins', async () => {
  await seedRecords(stableId, 'embryos', [buildEmbryo({ id: 'embryo' })]);

  const reasons = await raceClients((index) =>
    startCycle({ ...CYCLE_FIELDS, mareId: `mare${index}`, sourceEmbryoId: 'embryo' }),
  );

  expect(await listServerRecords(stableId, 'breedingCycles')).toHaveLength(1);
  expect(reasons).toEqual(Array(9).fill('This embryo is no longer in storage.'));
});

test('a limited assignee completes, reopens and completes a recurring task', async () => {
  const vet = await seedMember(stableId, { role: 'limited' });
  const task = buildTask({ id: 'task', assigneeId: vet.id, recurrence: 'weekly', dueAt: Date.now() });
  await seedRecords(stableId, 'tasks', [task]);
  const client = await startClient(await createEmulatorDevice(), vet);

  [completeTask('task'), undoTaskMove(task), completeTask('task')].forEach(client.dispatch);
  await client.waitForEmptyQueue();

  expect(await listServerRecords(stableId, 'tasks')).toMatchObject([
    { id: '000001_task', status: 'todo', version: 3 },
    { id: 'task', status: 'done', version: 4 },
  ]);
});

test('the rules accept every step from flush to foal, with each step undone once', async () => {
  const { dispatch, select, waitForEmptyQueue } = await startMemberClient();
  const addEvent = (cycleId, fields) =>
    dispatch(addBreedingEvent({ cycleId, fields: { date: '2027-01-08', ...fields } }));
  const transferEmbryo = () =>
    dispatch(startCycle({ ...CYCLE_FIELDS, mareId: 'mare1', sourceEmbryoId: select(selectEmbryos)[0].id }));
  function addEventTwice(cycleId, fields) {
    addEvent(cycleId, fields);
    dispatch(undoLatestEvent(cycleId));
    addEvent(cycleId, fields);
  }

  const donorCycleId = dispatch(startCycle(CYCLE_FIELDS));
  addEventTwice(donorCycleId, { type: 'embryoFlushed', labels: Array.from('ABCDEFGHIJ') });
  dispatch(closeCycle(donorCycleId));
  dispatch(undoLatestEvent(transferEmbryo()));
  const recipientCycleId = transferEmbryo();
  addEventTwice(recipientCycleId, { type: 'pregnancyConfirmed' });
  addEventTwice(recipientCycleId, { type: 'foaled' });
  await waitForEmptyQueue();

  expect(select(selectRejections)).toEqual([]);
});
