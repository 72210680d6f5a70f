import { createTaskFormSchema, toTaskFormValues } from './formSchema';

function parseValues(values) {
  const defaultValues = { ...toTaskFormValues({}), title: 'Muck out', dueDate: '2027-07-01' };
  return createTaskFormSchema('America/New_York').safeParse({ ...defaultValues, ...values });
}

test('a due time is read in the stable’s time zone', () => {
  expect(parseValues({ dueTime: '07:00' }).data.dueAt).toBe(Date.parse('2027-07-01T11:00Z'));
});

test('the hidden interval of a daily task is ignored', () => {
  expect(parseValues({ recurrence: 'daily', recurrenceInterval: 'six' }).data.recurrenceInterval).toBe(1);
});

test.each([
  ['A repeating task needs a due date.', { recurrence: 'daily', dueDate: null }],
  ['Enter a number of weeks from 1 to 104.', { recurrence: 'weekly', recurrenceInterval: '0' }],
  ['The last day can’t be before the due date.', { recurrence: 'daily', recurrenceEndDate: '2027-06-30' }],
  ['A task can have up to 200 horses.', { horseIds: Array(201).fill('bella') }],
  ['Use 120 characters or fewer.', { title: 'x'.repeat(121) }],
])('the form reports "%s"', (expected, values) => {
  expect(parseValues(values).error.issues[0].message).toBe(expected);
});
