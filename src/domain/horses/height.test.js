import { formatHeight, parseHeight } from './height';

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
