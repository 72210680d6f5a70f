import { getCurrentSlot } from './slots';

test.each([
  ['00:00', 'morning'],
  ['10:59', 'morning'],
  ['11:00', 'midday'],
  ['15:00', 'evening'],
  ['23:59', 'night'],
])('getCurrentSlot at %s in the stable’s time zone is %s', (clockTime, expected) => {
  expect(getCurrentSlot(Date.parse(`2027-01-09T${clockTime}+13:00`), 'Pacific/Auckland')).toBe(expected);
});
