import { listFollowUps } from '../../src/domain/breeding/gestation';
import { getDueDate } from '../../src/domain/tasks/dueDates';
import { scheduleFollowUps } from '../../src/store/breeding/followUps';
import { selectCycleDetails, selectEmbryos } from '../../src/store/breeding/selectors';
import {
  addBreedingEvent,
  closeCycle,
  startCycle,
  undoLatestEvent,
  updateBreedingEvent,
  updateCycle,
} from '../../src/store/breeding/thunks';
import { selectRejections } from '../../src/store/mutations/selectors';
import { startMemoryClient } from '../support/client';
import { buildHorse } from '../support/factories';
import { createMemoryStable } from '../support/memoryStable';
import { sendOfflineEdits } from '../support/offlineEdits';
import { setPhoneTime } from '../support/phoneClock';

const CYCLE_FIELDS = { mareId: 'bella', method: 'ai', stallionName: 'Emerald', startDate: '2027-01-01' };
let stable;
let tom;
let cycleId;

const addEvent = (type, fields) =>
  tom.dispatch(addBreedingEvent({ cycleId, fields: { type, date: '2027-01-08', ...fields } }));
const getDetails = () => tom.select(selectCycleDetails, cycleId);

async function listSyncedRecords(collection) {
  await tom.waitForEmptyQueue();
  return stable.listRecords(collection);
}

function transferFlushedEmbryo() {
  addEvent('embryoFlushed', { labels: ['B-27-1'] });
  return tom.dispatch(
    startCycle({ ...CYCLE_FIELDS, mareId: 'hazel', sourceEmbryoId: tom.select(selectEmbryos)[0].id }),
  );
}

beforeEach(async () => {
  setPhoneTime('2027-01-09T09:00:00Z');
  stable = createMemoryStable({ horses: [buildHorse(), buildHorse({ id: 'hazel', name: 'Hazel' })] });
  tom = await startMemoryClient(stable, 'tom');
  cycleId = tom.dispatch(startCycle(CYCLE_FIELDS));
  await tom.waitForEmptyQueue();
});

describe('one active cycle', () => {
  test('the second of two offline phones is rolled back with the reason', async () => {
    const tove = await startMemoryClient(stable, 'tove');

    await sendOfflineEdits([tom, tove], ({ dispatch }) =>
      dispatch(startCycle({ ...CYCLE_FIELDS, mareId: 'hazel' })),
    );

    expect(tove.select(selectRejections)).toMatchObject([
      { reason: 'Hazel already has an open cycle. Close it before you start another.' },
    ]);
  });

  test('the scans of a cycle that is rolled back are not created', async () => {
    const tove = await startMemoryClient(stable, 'tove');

    await sendOfflineEdits([tom, tove], ({ dispatch, select }) => {
      const hazelCycleId = dispatch(startCycle({ ...CYCLE_FIELDS, mareId: 'hazel' }));
      dispatch(
        addBreedingEvent({ cycleId: hazelCycleId, fields: { type: 'insemination', date: '2027-01-08' } }),
      );
      const details = select(selectCycleDetails, hazelCycleId);
      dispatch(scheduleFollowUps({ cycle: details.cycle, followUps: listFollowUps(details).slice(0, 1) }));
    });

    expect(stable.listRecords('tasks')).toHaveLength(1);
  });

  test('a cycle that is closed offline releases the lock for the next', async () => {
    await sendOfflineEdits([tom], ({ dispatch }) =>
      [closeCycle(cycleId), startCycle(CYCLE_FIELDS)].forEach(dispatch),
    );

    expect(stable.listRecords('breedingCycles')).toMatchObject([{ status: 'closed' }, { status: 'open' }]);
  });

  test('a foaling cannot be undone once the mare has a new cycle', () => {
    addEvent('pregnancyConfirmed');
    addEvent('foaled');
    tom.dispatch(startCycle(CYCLE_FIELDS));

    expect(() => tom.dispatch(undoLatestEvent(cycleId))).toThrow('Bella already has an open cycle.');
  });
});

describe('events', () => {
  test('an open cycle rejects a foaling', () => {
    expect(() => addEvent('foaled')).toThrow('This can’t be added now that the cycle is marked “Open”.');
  });

  test('a confirmation is rolled back if the cycle was closed in the meantime', async () => {
    await sendOfflineEdits([tom], () => {
      addEvent('pregnancyConfirmed');
      stable.updateRecord('breedingCycles', cycleId, { status: 'closed' }, 'tove');
    });

    expect(tom.select(selectRejections)).toMatchObject([
      { reason: 'This cycle was marked “Closed” before your change was sent.' },
    ]);
  });

  test('an insemination before the start date moves the start back', async () => {
    addEvent('insemination', { date: '2026-12-30' });

    expect(await listSyncedRecords('breedingCycles')).toMatchObject([{ startDate: '2026-12-30' }]);
  });

  test('undoing a failure returns the cycle to pregnant', async () => {
    addEvent('pregnancyConfirmed');
    addEvent('failed');

    tom.dispatch(undoLatestEvent(cycleId));

    expect(await listSyncedRecords('breedingCycles')).toMatchObject([{ status: 'pregnant' }]);
  });
});

describe('embryos', () => {
  test('undoing a flush deletes its embryos', async () => {
    addEvent('embryoFlushed', { labels: ['B-27-1', 'B-27-2'] });

    tom.dispatch(undoLatestEvent(cycleId));

    expect(await listSyncedRecords('embryos')).toEqual([]);
  });

  test('a flush cannot be undone once an embryo of it is transferred', () => {
    transferFlushedEmbryo();

    expect(() => tom.dispatch(undoLatestEvent(cycleId))).toThrow('B-27-1 has been transferred');
  });

  test('undoing a transfer returns the embryo to storage', async () => {
    tom.dispatch(undoLatestEvent(transferFlushedEmbryo()));

    expect(await listSyncedRecords('embryos')).toMatchObject([{ status: 'stored', recipientMareId: null }]);
  });

  test('correcting the stallion corrects the sire of the flushed embryos', async () => {
    addEvent('embryoFlushed', { labels: ['B-27-1'] });

    tom.dispatch(
      updateCycle({ baseRecord: getDetails().cycle, fields: { stallionId: null, stallionName: 'Darco' } }),
    );

    expect(await listSyncedRecords('embryos')).toMatchObject([{ sireName: 'Darco' }]);
  });
});

describe('a scheduled scan', () => {
  beforeEach(() => {
    addEvent('insemination');
    tom.dispatch(
      scheduleFollowUps({ cycle: getDetails().cycle, followUps: listFollowUps(getDetails()).slice(0, 1) }),
    );
  });

  test('moves with a corrected insemination date', async () => {
    tom.dispatch(
      updateBreedingEvent({
        baseRecord: getDetails().events[0],
        fields: { date: '2027-01-05', notes: null },
      }),
    );

    expect((await listSyncedRecords('tasks')).map((task) => getDueDate(task, 'UTC'))).toEqual(['2027-01-20']);
  });

  test('stays when the pregnancy is confirmed', async () => {
    addEvent('pregnancyConfirmed');

    expect(await listSyncedRecords('tasks')).toMatchObject([{ title: 'Day 15 scan', version: 1 }]);
  });

  test('is deleted when the cycle is closed', async () => {
    tom.dispatch(closeCycle(cycleId));

    expect(await listSyncedRecords('tasks')).toEqual([]);
  });
});
