import { listCurrencyOptions } from './currencies';
import { formatPrice, parsePrice, toPriceText } from './price';

test.each(['48000', '48 000', '48,000', '48.000', '48’000', '€48.000,-', '48,000.00', '48.000,00'])(
  'parsePrice reads %s as €48,000',
  (text) => {
    expect(parsePrice(text, 'EUR')).toEqual({ value: 4_800_000 });
  },
);

test.each([
  ['0', 'EUR', 0],
  ['19.99', 'EUR', 1999],
  ['1250,5', 'EUR', 125_050],
  ['9,999,999.99', 'EUR', 999_999_999],
  ['4,800,000', 'JPY', 4_800_000],
  ['4800.125', 'KWD', 4_800_125],
])('parsePrice reads %s %s as %d minor units', (text, currency, value) => {
  expect(parsePrice(text, currency)).toEqual({ value });
});

test.each([
  ['10,000,000', 'EUR', 'The price can be up to €9,999,999.99.'],
  ['-5', 'EUR', 'Enter a price such as 48,000.'],
  ['48,00,0', 'EUR', 'Enter a price such as 48,000.'],
  ['4800.125', 'EUR', 'A price in EUR has up to 2 decimals.'],
  ['500.5', 'JPY', 'A price in JPY has no decimals.'],
])('parsePrice rejects %s %s', (text, currency, error) => {
  expect(parsePrice(text, currency)).toEqual({ error });
});

test.each([
  [4_800_000, 'EUR', '€48,000'],
  [2_250_050, 'GBP', '£22,500.50'],
  [4_800_000, 'JPY', '¥4,800,000'],
  [4_800_125, 'KWD', 'KWD\u00a04,800.125'],
])('formatPrice shows %d %s as %s', (price, currency, expectedText) => {
  expect(formatPrice(price, currency)).toBe(expectedText);
});

test('a price with three decimals survives being edited', () => {
  expect(parsePrice(toPriceText(48_125, 'KWD'), 'KWD')).toEqual({ value: 48_125 });
});

test('the currency options omit gold', () => {
  expect(listCurrencyOptions().map(({ value }) => value)).not.toContain('XAU');
});
