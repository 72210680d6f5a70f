import { getMinorUnitDigits } from './currencies';

const MAX_PRICE = 999_999_999;
// A separator before exactly three digits groups thousands, so "48,000" and "48.000" are the same price.
const GROUPED_PATTERNS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
];
const UNGROUPED_PATTERN = /^(\d+)(?:[.,](\d*))?$/;

const formattersByKey = new Map();

function getFormatter(currency, digitCount) {
  const key = `${currency}/${digitCount}`;
  if (!formattersByKey.has(key)) {
    const digitOptions = { minimumFractionDigits: digitCount, maximumFractionDigits: digitCount };
    formattersByKey.set(key, new Intl.NumberFormat('en', { style: 'currency', currency, ...digitOptions }));
  }
  return formattersByKey.get(key);
}

export function toMajorUnits(price, currency) {
  return price / 10 ** getMinorUnitDigits(currency);
}

/** Formats `price`, in minor units, as "€48,000". A whole amount has no decimals. */
export function formatPrice(price, currency) {
  const amount = toMajorUnits(price, currency);
  return getFormatter(currency, Number.isInteger(amount) ? 0 : getMinorUnitDigits(currency)).format(amount);
}

/** Returns the text from which `parsePrice` gives `price` again. Three decimals would read as thousands. */
export function toPriceText(price, currency) {
  const amount = toMajorUnits(price, currency);
  const digitCount = getMinorUnitDigits(currency);
  return Number.isInteger(amount) ? String(amount) : amount.toFixed(digitCount === 3 ? 4 : digitCount);
}

/** Parses a typed price. Returns `{ value }` in minor units of `currency`, or `{ error }`. */
export function parsePrice(text, currency) {
  const compactText = text.replace(/[\s'’€£$¥]|[.,]-$/g, '');
  const match = [...GROUPED_PATTERNS, UNGROUPED_PATTERN]
    .map((pattern) => pattern.exec(compactText))
    .find(Boolean);
  if (!match) {
    return { error: 'Enter a price such as 48,000.' };
  }
  const digitCount = getMinorUnitDigits(currency);
  const wholeDigits = match[1].replace(/\D/g, '');
  const fractionDigits = (match[2] ?? '').padEnd(digitCount, '0');
  if (/[1-9]/.test(fractionDigits.slice(digitCount))) {
    return { error: `A price in ${currency} has ${digitCount > 0 ? `up to ${digitCount}` : 'no'} decimals.` };
  }
  const value = Number(wholeDigits + fractionDigits.slice(0, digitCount));
  return value <= MAX_PRICE
    ? { value }
    : { error: `The price can be up to ${formatPrice(MAX_PRICE, currency)}.` };
}
