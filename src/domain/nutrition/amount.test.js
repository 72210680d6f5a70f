import { formatQuantity, parseAmount } from './amount';

test.each([
  ['0.5', 0.5],
  ['0,5', 0.5],
  ['.5', 0.5],
  ['1/2', 0.5],
  ['½', 0.5],
  ['1 1/2', 1.5],
  ['1½', 1.5],
  ['0,125', 0.125],
  ['250', 250],
])('parseAmount reads "%s" as %d', (text, expected) => {
  expect(parseAmount(text)).toEqual({ value: expected });
});

test.each(['0', '0.0001', '-1', '1/0', '11/2', '1e3', '2 kg', 'half'])('parseAmount rejects "%s"', (text) => {
  expect(parseAmount(text)).toEqual({ error: 'Enter an amount above 0, such as 2, 0.5 or 1/2.' });
});

test('parseAmount rejects a comma that could separate thousands', () => {
  expect(parseAmount('1,500').error).toBe('Write 1500 or 1.5, so that it can’t be misread.');
});

test('parseAmount names its limit', () => {
  expect(parseAmount('100001').error).toBe('Enter an amount up to 100,000.');
});

test.each([
  [1.5, 'kg', '1.5 kg'],
  [1, 'l', '1 L'],
  [0.5, 'scoop', '½ scoop'],
  [4 / 3, 'scoop', '1⅓ scoops'],
  [0.1 + 0.2, 'kg', '0.3 kg'],
])('formatQuantity shows %d %s as "%s"', (amount, unit, expected) => {
  expect(formatQuantity({ amount, unit })).toBe(expected);
});
