import { buildFeedPlanItem } from '../../../test/support/factories';
import { formatItemPeriod, isItemActive } from './plan';

const course = buildFeedPlanItem({ startDate: '2027-01-09', endDate: '2027-01-15' });

test.each([
  ['2027-01-08', false],
  ['2027-01-09', true],
  ['2027-01-15', true],
  ['2027-01-16', false],
])('isItemActive for 9 to 15 January on %s is %s', (date, expected) => {
  expect(isItemActive(course, date)).toBe(expected);
});

test.each([
  ['2027-01-08', '9 Jan to 15 Jan'],
  ['2027-01-09', 'Until 15 Jan'],
  ['2027-01-15', 'Last day today'],
  ['2027-01-16', 'Ended 15 Jan'],
])('formatItemPeriod on %s is "%s"', (date, expected) => {
  expect(formatItemPeriod(course, date)).toBe(expected);
});
