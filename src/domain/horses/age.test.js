import { buildHorse } from '../../../test/support/factories';
import { formatAge } from './age';

const TODAY = '2027-01-09';

test.each([
  [{ dateOfBirth: '2015-01-09' }, '12 yrs'],
  [{ dateOfBirth: '2015-01-10' }, '11 yrs'],
  [{ dateOfBirth: '2026-01-09' }, '1 yr'],
  [{ dateOfBirth: '2026-05-20' }, '7 mo'],
  [{ dateOfBirth: '2027-01-02' }, 'Newborn'],
  [{ birthYear: 2015 }, '12 yrs'],
  [{ birthYear: 2027 }, 'Under 1 yr'],
  [{}, null],
])('formatAge of %j is %s', (fields, expectedText) => {
  expect(formatAge(buildHorse(fields), TODAY)).toBe(expectedText);
});
