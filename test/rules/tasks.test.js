import { getNextTaskFields } from '../../src/domain/tasks/recurrence';
import { buildTask } from '../support/factories';
import { createRulesStable } from '../support/rules';

const DUE_AT = Date.parse('2027-01-04T08:00:00Z');
const REOPENED = { status: 'todo', completedAt: null, completedBy: null };

const getCompletion = (userId) => ({ status: 'done', completedAt: DUE_AT, completedBy: userId });

async function createTask(userId, fields) {
  const stable = await createRulesStable();
  return stable.actAs(userId).createRecord('tasks', { ...buildTask({ createdBy: userId }), ...fields });
}

async function updateTask(userId, storedFields, changedFields) {
  const task = buildTask(storedFields);
  const stable = await createRulesStable({ tasks: [task] });
  return stable.actAs(userId).updateRecord('tasks', task, changedFields);
}

describe('creating', () => {
  test('a member creates a task for someone else', async () => {
    expect(await createTask('tom', { assigneeId: 'tove' })).toBe('allowed');
  });

  test('a member logs work that they have done', async () => {
    expect(await createTask('tom', getCompletion('tom'))).toBe('allowed');
  });

  test('a limited member cannot create a task', async () => {
    expect(await createTask('okafor', { assigneeId: 'okafor' })).toBe('denied');
  });

  test.each([
    ['another creator', { createdBy: 'anna' }],
    ['a completion by someone else', getCompletion('tove')],
    ['a title of 121 characters', { title: 'x'.repeat(121) }],
    ['201 horses', { horseIds: Array(201).fill('bella') }],
    ['a recurrence and no due date', { recurrence: 'daily' }],
    ['an interval of 0', { recurrenceInterval: 0 }],
    ['a sortIndex of NaN', { sortIndex: NaN }],
    ['an unknown status', { status: 'skipped' }],
    ['an unknown field', { role: 'owner' }],
  ])('a task with %s is denied', async (_description, fields) => {
    expect(await createTask('tom', fields)).toBe('denied');
  });
});

describe('moving', () => {
  test.each([
    ['the assignee', 'allowed', 'tom', { assigneeId: 'tom' }],
    ['a limited assignee', 'allowed', 'okafor', { assigneeId: 'okafor' }],
    ['the owner', 'allowed', 'anna', { assigneeId: 'tom', createdBy: 'tove' }],
    ['a member while it is unassigned', 'allowed', 'tom', {}],
    ['a limited member while it is unassigned', 'denied', 'okafor', {}],
    ['another member', 'denied', 'tove', { assigneeId: 'tom' }],
    ['its creator', 'denied', 'tove', { assigneeId: 'tom', createdBy: 'tove' }],
    ['a removed assignee', 'denied', 'removedMember', { assigneeId: 'removedMember' }],
  ])('a completion by %s is %s', async (_description, expected, userId, storedFields) => {
    expect(await updateTask(userId, storedFields, getCompletion(userId))).toBe(expected);
  });

  test('a member cannot reorder the task of another', async () => {
    expect(await updateTask('tove', { assigneeId: 'tom' }, { sortIndex: 0.5 })).toBe('denied');
  });

  test('a member cannot take over the task of another', async () => {
    expect(await updateTask('tove', { assigneeId: 'tom' }, { assigneeId: 'tove' })).toBe('denied');
  });

  test('a creator cannot take a task over and move it in one write', async () => {
    const changedFields = { assigneeId: 'tove', status: 'inProgress' };

    expect(await updateTask('tove', { assigneeId: 'tom', createdBy: 'tove' }, changedFields)).toBe('denied');
  });

  test('a completion cannot name someone else', async () => {
    expect(await updateTask('anna', {}, getCompletion('tom'))).toBe('denied');
  });
});

describe('editing and deleting', () => {
  describe.each([
    ['its creator', 'allowed', 'tove', { assigneeId: 'tom', createdBy: 'tove' }],
    ['the assignee', 'allowed', 'tom', { assigneeId: 'tom' }],
    ['another member', 'denied', 'tove', { assigneeId: 'tom' }],
    ['a limited assignee', 'denied', 'okafor', { assigneeId: 'okafor' }],
  ])('as %s', (_description, expected, userId, storedFields) => {
    test(`an edit is ${expected}`, async () => {
      expect(await updateTask(userId, storedFields, { title: 'Sweep' })).toBe(expected);
    });

    test(`a delete is ${expected}`, async () => {
      expect(await updateTask(userId, storedFields, { deleted: true })).toBe(expected);
    });
  });

  test('createdBy cannot change', async () => {
    expect(await updateTask('anna', {}, { createdBy: 'tom' })).toBe('denied');
  });

  test('nextTaskId cannot change once it is set', async () => {
    expect(await updateTask('anna', { nextTaskId: 'next' }, { nextTaskId: 'other' })).toBe('denied');
  });
});

describe('the next instance', () => {
  const parent = buildTask({
    id: 'parent',
    assigneeId: 'okafor',
    notes: 'Left fore',
    horseIds: ['bella'],
    recurrence: 'daily',
    recurrenceEndDate: '2027-02-01',
    dueAt: DUE_AT,
  });
  const nextFields = getNextTaskFields(parent, 'Europe/London');
  const nextTask = buildTask({ ...nextFields, id: 'next' });
  const doneParent = { ...parent, ...getCompletion('okafor'), nextTaskId: 'next' };

  const buildWrite = (previousRecord, changedFields) => ({
    collection: 'tasks',
    previousRecord,
    changedFields,
  });
  const buildCompletion = (userId) => buildWrite(parent, { ...getCompletion(userId), nextTaskId: 'next' });
  const buildCreation = (fields, id = 'next') => ({ ...buildWrite(null, { ...nextFields, ...fields }), id });

  async function commitWrites(tasks, writes, userId = 'okafor') {
    return (await createRulesStable({ tasks })).actAs(userId).commitWrites(writes);
  }

  test.each(['okafor', 'anna'])('%s creates it while completing its parent', async (userId) => {
    expect(await commitWrites([parent], [buildCompletion(userId), buildCreation()], userId)).toBe('allowed');
  });

  test.each([
    ['another title', buildCreation({ title: 'Invoice' })],
    ['another horse', buildCreation({ horseIds: ['casimir'] })],
    ['an earlier due time', buildCreation({ dueAt: DUE_AT - 1 })],
    ['an id that its parent does not name', buildCreation({}, 'other')],
  ])('one with %s is denied', async (_description, creation) => {
    expect(await commitWrites([parent], [buildCompletion('okafor'), creation])).toBe('denied');
  });

  test('it cannot be created after its parent was completed', async () => {
    expect(await commitWrites([doneParent], [buildCreation()])).toBe('denied');
  });

  test('a limited assignee deletes it while reopening its parent', async () => {
    const writes = [buildWrite(doneParent, REOPENED), buildWrite(nextTask, { deleted: true })];

    expect(await commitWrites([doneParent, nextTask], writes)).toBe('allowed');
  });

  test('a limited assignee cannot delete it on its own', async () => {
    expect(await commitWrites([doneParent, nextTask], [buildWrite(nextTask, { deleted: true })])).toBe(
      'denied',
    );
  });

  test('a limited assignee cannot delete it once it has been edited', async () => {
    const editedTask = { ...nextTask, notes: 'Both fores' };
    const writes = [buildWrite(doneParent, REOPENED), buildWrite(editedTask, { deleted: true })];

    expect(await commitWrites([doneParent, editedTask], writes)).toBe('denied');
  });
});

describe('reading as a limited member', () => {
  test.each([
    ['their own tasks', 'allowed', ['assigneeId', '==', 'okafor']],
    ['the tasks of a shared horse', 'denied', ['horseIds', 'array-contains', 'bella']],
  ])('listing %s is %s', async (_description, expected, filter) => {
    const stable = await createRulesStable();

    expect(await stable.actAs('okafor').listRecords('tasks', filter)).toBe(expected);
  });
});
