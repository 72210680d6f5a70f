import { buildTask } from '../../../test/support/factories';
import { createPeriodPredicate, filterTasks, UNASSIGNED } from './filters';

const toAuckland = (localTime) => Date.parse(`2027-01-${localTime}+13:00`);
const isInPeriod = (period, fields) =>
  createPeriodPredicate(period, '2027-01-09', 'Pacific/Auckland')(buildTask(fields));

test.each([
  ['due at 23:59', true, { dueAt: toAuckland('09T23:59') }],
  ['due at the next midnight', false, { dueAt: toAuckland('10T00:00') }],
  ['overdue', true, { dueAt: toAuckland('02T08:00') }],
  ['undated', true, {}],
  ['started early', true, { dueAt: toAuckland('12T08:00'), status: 'inProgress' }],
  ['done today', true, { status: 'done', completedAt: toAuckland('09T00:00') }],
  ['done yesterday', false, { status: 'done', completedAt: toAuckland('08T23:59') }],
])('a task that is %s is in the period "today": %s', (_description, expected, fields) => {
  expect(isInPeriod('today', fields)).toBe(expected);
});

test('another day has no overdue tasks', () => {
  expect(isInPeriod('2027-01-12', { dueAt: toAuckland('02T08:00') })).toBe(false);
});

test('a task is not overdue on its own day', () => {
  expect(isInPeriod('overdue', { dueAt: toAuckland('09T00:00') })).toBe(false);
});

test.each([
  [{ assigneeId: 'tom' }, ['assigned']],
  [{ assigneeId: UNASSIGNED }, ['unassigned']],
  [{ horseId: 'bella' }, ['unassigned']],
  [{ assigneeId: 'tom', horseId: 'bella' }, []],
])('filterTasks with %j keeps %j', (filters, expected) => {
  const tasks = [
    buildTask({ id: 'assigned', assigneeId: 'tom' }),
    buildTask({ id: 'unassigned', horseIds: ['bella'] }),
  ];

  expect(filterTasks(tasks, filters).map(({ id }) => id)).toEqual(expected);
});
