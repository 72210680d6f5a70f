import {
  addCalendarDays,
  countDaysBetween,
  getDayBounds,
  HOUR_MS,
  toCalendarDate,
  toClockTime,
  toInstant,
} from './calendar';

test.each([
  ['Pacific/Auckland', '2027-01-10', '12:30'],
  ['Europe/London', '2027-01-09', '23:30'],
  ['Asia/Kolkata', '2027-01-10', '05:00'],
  ['America/St_Johns', '2027-01-09', '20:00'],
])('23:30 UTC on 9 January in %s is %s %s', (timeZone, expectedDate, expectedTime) => {
  const instant = Date.parse('2027-01-09T23:30Z');

  expect([toCalendarDate(instant, timeZone), toClockTime(instant, timeZone)]).toEqual([
    expectedDate,
    expectedTime,
  ]);
});

test.each([
  ['2027-03-28T00:59Z', '01:59'],
  ['2027-03-28T01:00Z', '03:00'],
])('toClockTime gives %s as %s on the day of a DST transition', (isoString, expectedTime) => {
  expect(toClockTime(Date.parse(isoString), 'Europe/Amsterdam')).toBe(expectedTime);
});

test('toInstant uses the offset of the given date', () => {
  expect(toInstant('2027-07-01', '07:00', 'Europe/Amsterdam')).toBe(Date.parse('2027-07-01T07:00+02:00'));
});

test('getDayBounds spans 23 hours when the clocks go forward', () => {
  const { startAt, endAt } = getDayBounds('2027-03-28', 'Europe/London');

  expect((endAt - startAt) / HOUR_MS).toBe(23);
});

test('addCalendarDays crosses a leap day', () => {
  expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDaysBetween is negative for an earlier end date', () => {
  expect(countDaysBetween('2027-01-09', '2026-12-30')).toBe(-10);
});
