import { buildHorse } from '../../../test/support/factories';
import {
  formatMicrochip,
  formatRegistrationNumber,
  getMicrochipWarning,
  normaliseMicrochip,
} from './microchip';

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
