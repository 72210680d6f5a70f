import { buildFeedPlanItem } from '../../../test/support/factories';
import { formatQuantity } from './amount';
import { listProducts, suggestProducts, sumProducts } from './products';

function sumQuantities(...fieldsList) {
  return sumProducts(fieldsList.map(buildFeedPlanItem)).map(({ quantities }) =>
    quantities.map(formatQuantity).sort(),
  );
}

test('sumProducts adds grams to kilograms', () => {
  expect(sumQuantities({ amount: 1, unit: 'kg' }, { amount: 500, unit: 'g' })).toEqual([['1.5 kg']]);
});

test('sumProducts keeps a small total in grams', () => {
  expect(sumQuantities({ amount: 20, unit: 'g' }, { amount: 40, unit: 'g' })).toEqual([['60 g']]);
});

test('sumProducts never converts scoops', () => {
  expect(sumQuantities({ amount: 1, unit: 'kg' }, { amount: 2, unit: 'scoop' })).toEqual([
    ['1 kg', '2 scoops'],
  ]);
});

test('sumProducts ignores the case of a product', () => {
  expect(sumQuantities({ product: 'Oats' }, { product: 'oats' })).toEqual([['3 kg']]);
});

test('suggestProducts offers the most used match first', () => {
  const items = ['Stud mix', 'Cool mix', 'Cool mix', 'Oats'].map((product) => buildFeedPlanItem({ product }));

  const suggestions = suggestProducts(listProducts(items), { text: 'MIX', kind: 'feed' });

  expect(suggestions.map(({ product }) => product)).toEqual(['Cool mix', 'Stud mix']);
});
