import { clearStaleReferences } from '../../functions/src/tasks/clearStaleReferences';
import {
  readServerRecord,
  seedMember,
  seedRecords,
  seedStable,
  writeDocument,
} from '../support/emulatorData';
import { buildHorse, buildTask } from '../support/factories';
import { waitUntil } from '../support/waitUntil';

let stableId;

/** Writes a task as a phone would, and returns it once the trigger has changed it. */
async function receiveTask(fields) {
  await seedRecords(stableId, 'tasks', [buildTask({ id: 'task', updatedBy: 'tom', ...fields })]);
  return waitUntil(async () => {
    const task = await readServerRecord(stableId, 'tasks', 'task');
    return task.version === 2 && task;
  });
}

beforeEach(async () => {
  ({ stableId } = await seedStable());
});

test('a task that arrives for a removed member becomes unassigned', async () => {
  const member = await seedMember(stableId, { status: 'removed' });

  expect((await receiveTask({ assigneeId: member.id })).assigneeId).toBeNull();
});

test('a task that arrives for a user of another stable becomes unassigned', async () => {
  const { owner } = await seedStable();

  expect((await receiveTask({ assigneeId: owner.id })).assigneeId).toBeNull();
});

test('a task that arrives for a deleted horse keeps only its other horses', async () => {
  const [{ id, ...bella }] = await seedRecords(stableId, 'horses', [buildHorse()]);
  await writeDocument(`stables/${stableId}/horses/monty`, { ...bella, deleted: true });

  expect((await receiveTask({ horseIds: ['monty', 'bella'] })).horseIds).toEqual(['bella']);
});

test('a late delivery does not recreate a task that no longer exists', async () => {
  const record = buildTask({ id: 'task', updatedBy: 'tom', assigneeId: 'departed' });

  await clearStaleReferences({ stableId, record, previousRecord: null });

  expect(await readServerRecord(stableId, 'tasks', 'task')).toBeNull();
});
