import { sortByKey } from '../arrays';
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
