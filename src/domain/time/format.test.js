import { formatInstant, formatRelativeDate } from './format';

test.each([
  ['2027-01-08', 'Yesterday'],
  ['2027-01-09', 'Today'],
  ['2027-01-10', 'Tomorrow'],
  ['2027-01-12', 'Tuesday'],
  ['2027-01-16', '16 Jan'],
  ['2026-12-30', '30 Dec 2026'],
])('formatRelativeDate gives %s as %s', (date, expectedText) => {
  expect(formatRelativeDate(date, '2027-01-09')).toBe(expectedText);
});

test('formatInstant omits the date of today', () => {
  expect(formatInstant(Date.parse('2027-01-09T07:12Z'), { timeZone: 'UTC', today: '2027-01-09' })).toBe(
    '07:12',
  );
});
