import { formatInteger } from '../text/format';
import { FEED_UNIT_LABELS } from './schema';

const MAX_AMOUNT = 100_000;
const COUNTED_UNITS = ['scoop', 'quart', 'flake'];
const GLYPH_BY_THOUSANDTHS = { 250: '¼', 333: '⅓', 500: '½', 667: '⅔', 750: '¾' };

const DECIMAL_PATTERN = /^\d*[.,]?\d+$/;
const FRACTION_PATTERN = /^(?:(\d+)\s+)?(\d+)\s*[/⁄]\s*(\d+)$/;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

function roundAmount(amount) {
  return Math.round(amount * 1000) / 1000;
}

function parseNumber(text) {
  // NFKC turns "½" into "1⁄2". The space keeps "1½" from becoming "11⁄2".
  const plainText = text
    .replace(/[¼-¾⅐-⅞]/, ' $&')
    .normalize('NFKC')
    .trim();
  if (DECIMAL_PATTERN.test(plainText)) {
    return Number(plainText.replace(',', '.'));
  }
  const [, whole = 0, numerator, denominator] = FRACTION_PATTERN.exec(plainText) ?? [];
  return Number(numerator) < Number(denominator) ? Number(whole) + numerator / denominator : NaN;
}

/** Parses "0.5", "0,5", "1/2", "½" or "1 1/2". Returns `{ value }` or `{ error }`. */
export function parseAmount(text) {
  if (THOUSANDS_PATTERN.test(text)) {
    return { error: `Write ${text.replace(',', '')} or ${parseNumber(text)}, so that it can’t be misread.` };
  }
  const value = parseNumber(text);
  if (!(roundAmount(value) > 0)) {
    return { error: 'Enter an amount above 0, such as 2, 0.5 or 1/2.' };
  }
  return value > MAX_AMOUNT ? { error: `Enter an amount up to ${formatInteger(MAX_AMOUNT)}.` } : { value };
}

/** Returns "1.5" for a measured unit and "1½" for a counted one. `parseAmount` accepts both. */
export function formatAmount({ amount, unit }) {
  const glyph = COUNTED_UNITS.includes(unit) && GLYPH_BY_THOUSANDTHS[Math.round((amount % 1) * 1000)];
  return glyph ? `${Math.floor(amount) || ''}${glyph}` : String(roundAmount(amount));
}

/** Returns "1.5 kg", "½ scoop" or "2 flakes". */
export function formatQuantity({ amount, unit }) {
  const pluralSuffix = COUNTED_UNITS.includes(unit) && roundAmount(amount) > 1 ? 's' : '';
  return `${formatAmount({ amount, unit })} ${FEED_UNIT_LABELS[unit]}${pluralSuffix}`;
}
