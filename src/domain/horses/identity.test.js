import { buildHorse } from '../../../test/support/factories';
import { formatAge } from './age';
import { formatHeight, parseHeight } from './height';
import {
  formatMicrochip,
  formatRegistrationNumber,
  getMicrochipWarning,
  normaliseMicrochip,
} from './microchip';
import { formatHorseSummary, formatShortPedigree } from './summary';

const TODAY = '2027-01-09';

test.each([
  ['16.2', 168],
  ['16,2 hh', 168],
  ['16.20', 168],
  ['15 hands', 152],
  ['168', 168],
  ['168 cm', 168],
  ['1.68', 168],
  ['1m68', 168],
])('parseHeight reads %s as %d cm', (text, heightCm) => {
  expect(parseHeight(text)).toEqual({ value: heightCm });
});

test.each([
  ['16.5', '16.5 isn’t a possible height: a hand has 4 inches, so it ends in .0 to .3.'],
  ['260', '260 isn’t a possible height. Use 40 to 230 cm.'],
  ['tall', 'Enter a height such as 16.2 hh or 168 cm.'],
])('parseHeight rejects %s', (text, error) => {
  expect(parseHeight(text)).toEqual({ error });
});

test('formatHeight shows both units', () => {
  expect(formatHeight(168)).toBe('16.2 hh (168 cm)');
});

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

test('a mare under four is summarised as a filly', () => {
  expect(formatHorseSummary(buildHorse({ birthYear: 2024, colour: 'Bay' }), TODAY)).toBe(
    'Filly · 3 yrs · Bay',
  );
});

test('the short pedigree is the sire and the damsire', () => {
  expect(formatShortPedigree({ sireName: 'Cardento', damName: 'Odette', damsireName: 'Voltaire' })).toBe(
    'Cardento × Voltaire',
  );
});

test('normaliseMicrochip removes separators and keeps a leading zero', () => {
  expect(normaliseMicrochip('040-098 100.123*456')).toBe('040098100123456');
});

test('formatMicrochip groups by three', () => {
  expect(formatMicrochip('040098100123456')).toBe('040 098 100 123 456');
});

test('a registration number with letters is not grouped', () => {
  expect(formatRegistrationNumber('25000100155928M')).toBe('25000100155928M');
});

test.each([
  ['528 210 004 512 377', 'Bella already has this number.'],
  ['12345', 'Most microchips have 15 digits. Check this one.'],
  ['123456789', null],
  ['', null],
])('the warning for the microchip "%s" is %s', (text, expectedWarning) => {
  expect(getMicrochipWarning(text, [buildHorse({ microchip: '528210004512377' })])).toBe(expectedWarning);
});
