import { sortByKey } from '../arrays';
import { formatCount, getInitials, getShortName, joinNames } from './format';
import { toSearchKey, toSortKey } from './search';

test.each([
  ['Zoë du Pré', 'zoedupre'],
  ['528 210-004.512*377', '528210004512377'],
  ['Søren’s Weißdorn', 'sorensweissdorn'],
])('toSearchKey folds %s to %s', (text, expectedKey) => {
  expect(toSearchKey(text)).toBe(expectedKey);
});

test('toSortKey orders numbers by value and ignores accents', () => {
  expect(sortByKey(['Box 10', 'Fern', 'Émir', 'box 2'], toSortKey)).toEqual([
    'box 2',
    'Box 10',
    'Émir',
    'Fern',
  ]);
});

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
