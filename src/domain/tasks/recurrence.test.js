import { buildTask } from '../../../test/support/factories';
import { getNextTaskFields, getNextTaskId, getSkipFields } from './recurrence';

const TIME_ZONE = 'Europe/Amsterdam';

function buildRecurringTask(dueTime, fields) {
  return buildTask({ id: 'task', recurrence: 'daily', dueAt: Date.parse(dueTime), ...fields });
}

describe('getNextTaskFields', () => {
  test.each([
    ['a day', {}, '2027-01-09T07:00+01:00', '2027-01-10T07:00+01:00'],
    ['a week', { recurrence: 'weekly' }, '2027-01-09T07:00+01:00', '2027-01-16T07:00+01:00'],
    [
      'six weeks',
      { recurrence: 'weekly', recurrenceInterval: 6 },
      '2027-01-09T07:00+01:00',
      '2027-02-20T07:00+01:00',
    ],
    ['23 hours at the start of DST', {}, '2027-03-27T07:00+01:00', '2027-03-28T07:00+02:00'],
    ['25 hours at the end of DST', {}, '2027-10-30T07:00+02:00', '2027-10-31T07:00+01:00'],
  ])('adds %s', (_description, fields, dueTime, expected) => {
    expect(getNextTaskFields(buildRecurringTask(dueTime, fields), TIME_ZONE).dueAt).toBe(
      Date.parse(expected),
    );
  });

  test('copies a done task as an open child', () => {
    const task = buildRecurringTask('2027-01-09T07:00Z', {
      status: 'done',
      completedBy: 'tom',
      assigneeId: 'tom',
      nextTaskId: 'next',
    });

    expect(getNextTaskFields(task, TIME_ZONE)).toMatchObject({
      title: 'Muck out',
      assigneeId: 'tom',
      status: 'todo',
      completedBy: null,
      parentTaskId: 'task',
      nextTaskId: null,
    });
  });

  test('includes the end date', () => {
    const task = buildRecurringTask('2027-01-09T23:30+01:00', { recurrenceEndDate: '2027-01-10' });

    expect(getNextTaskFields(task, TIME_ZONE).dueAt).toBe(Date.parse('2027-01-10T23:30+01:00'));
  });

  test('returns null after the end date in the stable’s time zone', () => {
    const task = buildRecurringTask('2027-01-10T00:30+01:00', { recurrenceEndDate: '2027-01-10' });

    expect(getNextTaskFields(task, TIME_ZONE)).toBeNull();
  });
});

test.each([
  ['abc', '000001_abc'],
  ['000001_abc', '000002_abc'],
  ['009999_abc', '010000_abc'],
])('getNextTaskId of %s is %s', (taskId, expected) => {
  expect(getNextTaskId(taskId)).toBe(expected);
});

describe('getSkipFields', () => {
  const CALENDAR = { today: '2027-01-09', timeZone: TIME_ZONE };

  test('moves a daily task to today', () => {
    expect(getSkipFields(buildRecurringTask('2027-01-05T07:00Z'), CALENDAR).dueAt).toBe(
      Date.parse('2027-01-09T07:00Z'),
    );
  });

  test('keeps the weekday of a weekly task', () => {
    const task = buildRecurringTask('2026-12-29T07:00Z', { recurrence: 'weekly' });

    expect(getSkipFields(task, CALENDAR).dueAt).toBe(Date.parse('2027-01-12T07:00Z'));
  });

  test('returns null for a course that has ended', () => {
    expect(
      getSkipFields(buildRecurringTask('2027-01-05T07:00Z', { recurrenceEndDate: '2027-01-08' }), CALENDAR),
    ).toBeNull();
  });
});
