import fc from 'fast-check';
import { UserFacingError } from '../../../src/domain/errors';
import { buildDelete, buildUpdate } from '../../../src/domain/records/changes';
import { closeCycle, startCycle } from '../../../src/store/breeding/thunks';
import { selectMutations, selectPromptedConflict } from '../../../src/store/mutations/selectors';
import { saveEdit } from '../../../src/store/mutations/thunks';
import { createFeedLogs, deleteFeedLog } from '../../../src/store/nutrition/thunks';
import { selectRecords } from '../../../src/store/records/selectors';
import { discardMyChanges, keepMyChanges } from '../../../src/store/slices/mutationQueue';
import { moveTask } from '../../../src/store/tasks/thunks';

const DATE = '2027-01-04';

/** Returns a step that dispatches `createAction(record, uniqueText)` for one record that the phone shows. */
function defineRecordStep(collection, createAction) {
  return ({ phone: { store }, recordIndex, uniqueText }) => {
    const records = selectRecords(store.getState(), collection);
    try {
      return (
        records.length > 0 && store.dispatch(createAction(records[recordIndex % records.length], uniqueText))
      );
    } catch (error) {
      // The form rejects an edit that the cache already shows to be invalid.
      if (!(error instanceof UserFacingError)) {
        throw error;
      }
    }
  };
}

function saveChange(change) {
  return saveEdit({ label: 'Simulated edit', changes: [change] });
}

function defineAnswerStep(createAnswer) {
  return ({ phone: { store }, declinedIds }) => {
    const conflict = selectPromptedConflict(store.getState());
    if (conflict) {
      const listQueuedIds = () => selectMutations(store.getState()).map(({ id }) => id);
      const previousIds = listQueuedIds();
      store.dispatch(createAnswer(conflict));
      previousIds.filter((id) => !listQueuedIds().includes(id)).forEach((id) => declinedIds.add(id));
    }
  };
}

export const STEPS = {
  editHorse: defineRecordStep('horses', (horse, colour) =>
    saveChange(buildUpdate('horses', horse, { colour })),
  ),
  editTack: defineRecordStep('tackItems', (item, size) =>
    saveChange(buildUpdate('tackItems', item, { size })),
  ),
  deleteTack: defineRecordStep('tackItems', (item) => saveChange(buildDelete('tackItems', item))),
  createFeedLog: defineRecordStep('feedPlanItems', (item) => createFeedLogs({ items: [item], date: DATE })),
  deleteFeedLog: defineRecordStep('feedLogs', deleteFeedLog),
  completeTask: defineRecordStep('tasks', ({ id }) => moveTask({ taskId: id, status: 'done' })),
  reopenTask: defineRecordStep('tasks', ({ id }) => moveTask({ taskId: id, status: 'todo' })),
  startCycle: defineRecordStep('horses', ({ id }, stallionName) =>
    startCycle({ mareId: id, method: 'ai', startDate: DATE, stallionName }),
  ),
  closeCycle: defineRecordStep('breedingCycles', ({ id }) => closeCycle(id)),
  keepMine: defineAnswerStep(keepMyChanges),
  discardMine: defineAnswerStep(discardMyChanges),
  goOffline: ({ phone }) => phone.device.setOnline(false),
  goOnline: ({ phone }) => phone.device.setOnline(true),
  loseReply({ phone }) {
    phone.shouldLoseReply = true;
  },
  restartApp({ phone }) {
    phone.killApp();
    phone.launchApp();
  },
};

export const scheduleArbitrary = fc.array(
  fc.record({
    stepName: fc.constantFrom(...Object.keys(STEPS)),
    phoneIndex: fc.nat(2),
    recordIndex: fc.nat(3),
    delayMs: fc.nat(30),
  }),
  { maxLength: 60, size: 'max' },
);
