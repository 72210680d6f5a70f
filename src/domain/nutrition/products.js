import { groupByKey, sortByKey } from '../arrays';
import { foldText } from '../text/search';
import { getProductKey, sortRations } from './plan';

const MAX_SUGGESTION_COUNT = 8;

// Scoops and flakes have no fixed weight, so only metric units are converted.
const LARGER_UNIT_BY_UNIT = { g: 'kg', ml: 'l' };
const METRIC_FACTOR = 1000;

/** Returns one item per product of `items`, the most used first. */
export function listProducts(items) {
  const groups = [...groupByKey(items, ({ product }) => product.toLowerCase()).values()];
  return sortByKey(groups, (group) => -group.length).map(([item]) => item);
}

/** Returns the `products` that complete `text`, or those of `kind` while nothing is typed. */
export function suggestProducts(products, { text, kind }) {
  const textKey = foldText(text.trim());
  const isMatch = (item) => (textKey === '' ? item.kind === kind : getProductKey(item).includes(textKey));
  return products.filter((item) => isMatch(item) && item.product !== text).slice(0, MAX_SUGGESTION_COUNT);
}

/** Adds `items` whose units are equal or convertible. 1,500 g becomes 1.5 kg. */
function sumQuantities(items) {
  const largerUnit = LARGER_UNIT_BY_UNIT[items[0].unit] ?? items[0].unit;
  const toLargerUnit = ({ amount, unit }) => (unit === largerUnit ? amount : amount / METRIC_FACTOR);
  const amount = items.reduce((sum, item) => sum + toLargerUnit(item), 0);
  const smallerUnit = items.find(({ unit }) => unit !== largerUnit)?.unit;
  return smallerUnit && amount < 1
    ? { amount: amount * METRIC_FACTOR, unit: smallerUnit }
    : { amount, unit: largerUnit };
}

/** Returns `{ item, horseCount, quantities }` per product of `items`, where `item` is an example of it. */
export function sumProducts(items) {
  return [...groupByKey(sortRations(items), getProductKey).values()].map((productItems) => {
    const unitGroups = groupByKey(productItems, ({ unit }) => LARGER_UNIT_BY_UNIT[unit] ?? unit);
    return {
      item: productItems[0],
      horseCount: new Set(productItems.map(({ horseId }) => horseId)).size,
      quantities: [...unitGroups.values()].map(sumQuantities),
    };
  });
}
