import { formatCount, getInitials, getShortName, joinNames } from './format';

test.each([
  [1, '1 horse'],
  [2000, '2,000 horses'],
])('formatCount gives %d as %s', (count, expectedText) => {
  expect(formatCount(count, 'horse')).toBe(expectedText);
});

test('joinNames puts "and" before the last name', () => {
  expect(joinNames(['Bella', 'Ember', 'Hazel'])).toBe('Bella, Ember and Hazel');
});

test('getInitials takes the first and the last word', () => {
  expect(getInitials('marit de wit')).toBe('MW');
});

test.each([
  ['Anna Keller', 'Anna'],
  ['Dr Okafor', 'Dr Okafor'],
])('getShortName gives %s as %s', (displayName, expectedName) => {
  expect(getShortName(displayName)).toBe(expectedName);
});
