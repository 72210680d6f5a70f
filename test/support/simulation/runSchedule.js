import isEqual from 'fast-deep-equal';
import { groupByKey, sortByKey } from '../../../src/domain/arrays';
import { ACTIVE_CYCLE_STATUSES } from '../../../src/domain/breeding/schema';
import { selectQueuedCount, selectRejections } from '../../../src/store/mutations/selectors';
import { selectRecords } from '../../../src/store/records/selectors';
import { selectIsRehydrated } from '../../../src/store/session/selectors';
import { signIn } from '../../../src/store/session/thunks';
import { buildFeedPlanItem, buildHorse, buildTackItem, buildTask } from '../factories';
import { createSimulatedPhone } from './phone';
import { STEPS } from './steps';

const COLLECTION_NAMES = ['horses', 'tackItems', 'tasks', 'feedPlanItems', 'feedLogs', 'breedingCycles'];
// An edit counts as applied once anyone has written these of its fields. Text values are unique per edit.
const OUTCOME_FIELDS = ['deleted', 'status', 'colour', 'size', 'stallionName', 'feedPlanItemId'];
const POLL_INTERVAL_MS = 50;
const MAX_POLL_COUNT = 600;

export function buildInitialRecords() {
  return {
    horses: [buildHorse(), buildHorse({ id: 'ember', name: 'Ember' })],
    tackItems: [buildTackItem({ id: 'saddle' }), buildTackItem({ id: 'bridle' })],
    feedPlanItems: [buildFeedPlanItem({ id: 'oats' }), buildFeedPlanItem({ id: 'hay' })],
    tasks: [buildTask({ id: 'muckOut', recurrence: 'daily', dueAt: Date.now() })],
  };
}

/** Adds each record version that a transaction of `database` commits or finds to `writes`. */
function recordCommittedWrites(database, writes) {
  const { runTransaction } = database;
  database.runTransaction = async (update) => {
    const outcome = await runTransaction(update);
    writes.push(...(outcome?.results ?? []).map(({ record }) => record));
    return outcome;
  };
}

/** A phone keeps its own time in the `updatedAt` of a version that it wrote. */
function normaliseRecords(records) {
  return sortByKey(records, ({ id }) => id).map(({ updatedAt, ...record }) => record);
}

function listDuplicateKeys(items, getKey) {
  return [...groupByKey(items, getKey)].filter(([key, group]) => key && group.length > 1).map(([key]) => key);
}

function listLostEdits({ phones, versions, declinedIds }) {
  const rejections = phones.flatMap(({ store }) => selectRejections(store.getState()));
  const isApplied = ({ id, changedFields }) =>
    versions.some(
      (record) =>
        record.id === id &&
        OUTCOME_FIELDS.every((field) => !(field in changedFields) || record[field] === changedFields[field]),
    );
  return (
    phones
      .flatMap(({ storedMutations }) => [...storedMutations.values()])
      // An optional change deletes the user's own log, which has no effect if someone else's log won.
      .filter(({ changes }) => !changes[0].isOptional)
      .filter(
        ({ id }) => !declinedIds.has(id) && !rejections.some((rejection) => rejection.id.startsWith(id)),
      )
      .filter(
        ({ id, changes }) =>
          !versions.some(({ mutationIds }) => mutationIds.includes(id)) && !isApplied(changes[0]),
      )
  );
}

function listViolations({ phones, serverRecords, writes, declinedIds }) {
  const allVersions = [...writes, ...Object.values(serverRecords).flat()];
  const versions = [
    ...new Map(allVersions.map((record) => [`${record.id}@${record.version}`, record])).values(),
  ];
  const { feedLogs, tasks, breedingCycles } = serverRecords;
  const violations = {
    lostEdits: listLostEdits({ phones, versions, declinedIds }),
    editsAppliedTwice: listDuplicateKeys(versions, ({ id, mutationIds }) => `${id}/${mutationIds.at(-1)}`),
    duplicateLogs: listDuplicateKeys(feedLogs, ({ feedPlanItemId, date }) => `${feedPlanItemId}/${date}`),
    duplicateSuccessors: listDuplicateKeys(tasks, ({ parentTaskId }) => parentTaskId),
    missingSuccessors: tasks.filter(
      ({ id, status }) => status === 'done' && !tasks.some((task) => task.parentTaskId === id),
    ),
    duplicateCycles: listDuplicateKeys(
      breedingCycles,
      ({ mareId, status }) => ACTIVE_CYCLE_STATUSES.includes(status) && mareId,
    ),
  };
  return Object.entries(violations).filter(([, entries]) => entries.length > 0);
}

/**
 * Runs `schedule` on three phones, waits until each equals the server, and returns the violated invariants.
 * `backend` is `{ devices, accounts, listRecords(collection), sleep(durationMs) }`.
 */
export async function runSchedule(schedule, { devices, accounts, listRecords, sleep }) {
  const writes = [];
  const declinedIds = new Set();
  devices.forEach(({ services }) => recordCommittedWrites(services.database, writes));
  const phones = devices.map(createSimulatedPhone);

  async function readServerRecords() {
    const entries = await Promise.all(
      COLLECTION_NAMES.map(async (name) => [name, normaliseRecords(await listRecords(name))]),
    );
    return Object.fromEntries(entries);
  }

  function listDifferences(serverRecords) {
    return phones.flatMap(({ store }, index) => {
      const state = store.getState();
      const names = COLLECTION_NAMES.filter(
        (name) => !isEqual(normaliseRecords(selectRecords(state, name)), serverRecords[name]),
      );
      return [...names, ...(selectQueuedCount(state) > 0 ? ['queue'] : [])].map(
        (name) => `${name} of phone ${index}`,
      );
    });
  }

  /** Answers every conflict, and returns the server's records once each phone shows the same. */
  async function waitForConvergence() {
    let differences;
    for (let pollIndex = 0; pollIndex < MAX_POLL_COUNT; pollIndex += 1) {
      await sleep(POLL_INTERVAL_MS);
      phones.forEach((phone, index) =>
        (index === 0 ? STEPS.discardMine : STEPS.keepMine)({ phone, declinedIds }),
      );
      const serverRecords = await readServerRecords();
      differences = listDifferences(serverRecords);
      if (differences.length === 0) {
        return serverRecords;
      }
    }
    throw new Error(`Not converged after ${MAX_POLL_COUNT} polls: ${differences.join(', ')}`);
  }

  try {
    while (!phones.every(({ store }) => selectIsRehydrated(store.getState()))) {
      await sleep(POLL_INTERVAL_MS);
    }
    phones.forEach(({ store }, index) => store.dispatch(signIn(accounts[index])));
    await waitForConvergence();
    for (const [index, { stepName, phoneIndex, recordIndex, delayMs }] of schedule.entries()) {
      await STEPS[stepName]({
        phone: phones[phoneIndex],
        recordIndex,
        uniqueText: `Edit ${index}`,
        declinedIds,
      });
      await sleep(delayMs);
    }
    await Promise.all(devices.map((device) => device.setOnline(true)));
    return listViolations({ phones, serverRecords: await waitForConvergence(), writes, declinedIds });
  } finally {
    phones.forEach((phone) => phone.killApp());
  }
}
