import { selectPromptedConflict, selectRejections } from '../../src/store/mutations/selectors';
import { keepMyChanges } from '../../src/store/slices/mutationQueue';
import { completeTask, moveTask, undoTaskMove, updateTasks } from '../../src/store/tasks/thunks';
import { startMemoryClient } from '../support/client';
import { buildTask } from '../support/factories';
import { createMemoryStable } from '../support/memoryStable';
import { sendOfflineEdits } from '../support/offlineEdits';

const task = buildTask({ id: 'task', recurrence: 'daily', dueAt: Date.parse('2027-01-09T08:00Z') });
let stable;
let tom;

const listStatuses = () =>
  Object.fromEntries(stable.listRecords('tasks').map(({ id, status }) => [id, status]));

/** Tom moves the task to `status` offline while the owner writes `changedFields`, and then keeps his change. */
async function moveTaskDuringEdit(status, changedFields) {
  await tom.setOnline(false);
  tom.dispatch(moveTask({ taskId: 'task', status }));
  stable.updateRecord('tasks', 'task', changedFields, 'anna');
  await tom.setOnline(true);
  tom.dispatch(keepMyChanges(await tom.waitForState(selectPromptedConflict)));
  await tom.waitForEmptyQueue();
}

beforeEach(async () => {
  stable = createMemoryStable({ tasks: [task] });
  tom = await startMemoryClient(stable, 'tom');
});

test('two phones that complete one task offline leave one next instance', async () => {
  await sendOfflineEdits([tom, await startMemoryClient(stable, 'tove')], (client) =>
    client.dispatch(completeTask('task')),
  );

  expect(listStatuses()).toEqual({ task: 'done', '000001_task': 'todo' });
});

test('the second phone to start a task is neither prompted nor rejected', async () => {
  const tove = await startMemoryClient(stable, 'tove');

  await sendOfflineEdits([tom, tove], (client) =>
    client.dispatch(moveTask({ taskId: 'task', status: 'inProgress' })),
  );

  expect(tove.select(selectRejections)).toEqual([]);
});

test('undo removes an unmodified next instance', async () => {
  await sendOfflineEdits([tom], ({ dispatch }) =>
    [completeTask('task'), undoTaskMove(task)].forEach(dispatch),
  );

  expect(listStatuses()).toEqual({ task: 'todo' });
});

test('done, undone and done again leaves one next instance', async () => {
  const thunks = [completeTask('task'), undoTaskMove(task), completeTask('task')];

  await sendOfflineEdits([tom], ({ dispatch }) => thunks.forEach(dispatch));

  expect(listStatuses()).toEqual({ task: 'done', '000001_task': 'todo' });
});

test('undo keeps a next instance that the user has edited', async () => {
  const edit = updateTasks('Edit', [{ taskId: '000001_task', fields: { notes: 'Use shavings' } }]);

  await sendOfflineEdits([tom], ({ dispatch }) =>
    [completeTask('task'), edit, undoTaskMove(task)].forEach(dispatch),
  );

  expect(listStatuses()).toEqual({ task: 'todo', '000001_task': 'todo' });
});

test('an offline undo keeps a next instance that someone else has started', async () => {
  await sendOfflineEdits([tom], ({ dispatch }) => dispatch(completeTask('task')));

  await sendOfflineEdits([tom], ({ dispatch }) => {
    dispatch(undoTaskMove(task));
    stable.updateRecord('tasks', '000001_task', { status: 'inProgress' }, 'tove');
  });

  expect(listStatuses()).toEqual({ task: 'todo', '000001_task': 'inProgress' });
});

test('the next instance carries an edit that was made while the completion was queued', async () => {
  await moveTaskDuringEdit('done', { notes: 'Use shavings', dueAt: Date.parse('2027-01-09T09:30Z') });

  expect(stable.getRecord('tasks', '000001_task')).toMatchObject({
    notes: 'Use shavings',
    dueAt: Date.parse('2027-01-10T09:30Z'),
  });
});

test('a series that was ended while the completion was queued stays ended', async () => {
  await moveTaskDuringEdit('done', { recurrence: 'none' });

  expect(listStatuses()).toEqual({ task: 'done' });
});

test('keeping a start over someone else’s completion clears that completion', async () => {
  await moveTaskDuringEdit('inProgress', { status: 'done', completedAt: task.dueAt, completedBy: 'anna' });

  expect(stable.getRecord('tasks', 'task')).toMatchObject({
    status: 'inProgress',
    completedAt: null,
    completedBy: null,
  });
});
