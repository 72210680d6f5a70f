import { createSorter } from './arrays';

describe('createSorter', () => {
  test.each([
    ['the same order', [31, 11, 21], [11, 21, 31]],
    ['another order', [10, 30, 20], [10, 20, 30]],
    ['an added item', [30, 10, 20, 5], [5, 10, 20, 30]],
    ['a removed item', [30, 10], [10, 30]],
  ])('sorts a second list with %s', (_description, items, expected) => {
    const sortNumbers = createSorter((first, second) => first - second);
    sortNumbers([30, 10, 20]);

    expect(sortNumbers(items)).toEqual(expected);
  });
});
