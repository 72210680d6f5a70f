import { MIN_BIRTH_YEAR } from '../horses/schema';
import { dateSchema } from '../records/fieldSchemas';
import { foldText } from '../text/search';
import { addCalendarDays, getYear } from '../time/calendar';
import { formatDate } from '../time/format';

// English, Dutch, German and French month names and their abbreviations.
const MONTH_PATTERNS = [
  /^jan/,
  /^fe[bv]/,
  /^(mar|maa|mrt|mrz)/,
  /^a[pv]r/,
  /^(may|mei|mai)$/,
  /^(jun|juin)/,
  /^(jul|juil)/,
  /^(aug|aou)/,
  /^sep/,
  /^o[ck]t/,
  /^nov/,
  /^de[cz]/,
];
const TIME_SUFFIX_PATTERN = /[t\s,]+\d{1,2}:\d\d.*$/;
const IGNORED_WORD_PATTERN = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*|\bof\b/g;
const SPREADSHEET_EPOCH_DATE = '1899-12-30';

function splitDateText(text) {
  const dateText = foldText(text)
    .replace(TIME_SUFFIX_PATTERN, '')
    .replace(IGNORED_WORD_PATTERN, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  return dateText.match(/\d+|[a-z]+/g) ?? [];
}

/** A two-digit year is the latest one that is not after `today`. */
function expandYear(digits, today) {
  if (digits.length !== 2) {
    return digits;
  }
  const year = 2000 + Number(digits);
  return String(year > getYear(today) ? year - 100 : year);
}

function buildDate({ year, month, day }, today) {
  const date = `${expandYear(year, today)}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dateSchema.safeParse(date).data ?? null;
}

function findMonth(word) {
  return MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1;
}

function readThreeParts(parts, today) {
  const [first, second, third] = parts;
  if (/^\d{4}$/.test(first)) {
    return { date: buildDate({ year: first, month: findMonth(second) || second, day: third }, today) };
  }
  const dayFirst = buildDate({ day: first, month: findMonth(second) || second, year: third }, today);
  const monthFirst = buildDate({ month: findMonth(first) || first, day: second, year: third }, today);
  const isOrderUnambiguous = parts.some(findMonth) || dayFirst === monthFirst;
  return isOrderUnambiguous ? { date: dayFirst ?? monthFirst } : { dayFirst, monthFirst };
}

/**
 * Returns the readings of `text`: `{ year }`, `{ date }`, or for a numeric date `{ dayFirst, monthFirst }`,
 * in which an impossible reading is null. Unreadable text has no reading.
 */
function readBirthText(text, today) {
  const parts = splitDateText(text);
  if (parts.length === 3) {
    return readThreeParts(parts, today);
  }
  const digits = parts.at(-1);
  const hasOnlyMonthAndYear = parts.length === 2 && findMonth(parts[0]) > 0;
  if (/^\d{4}$/.test(digits) && (parts.length === 1 || hasOnlyMonthAndYear)) {
    return { year: Number(digits) };
  }
  // A date cell that lost its format holds the spreadsheet's day number.
  return /^\d{5}$/.test(text) ? { date: addCalendarDays(SPREADSHEET_EPOCH_DATE, Number(text)) } : {};
}

/** Returns "dayFirst" or "monthFirst" if the numeric dates among `texts` prove one order, and null otherwise. */
export function detectDateOrder(texts) {
  const matches = texts.map((text) => /^(\d\d?)\W+(\d\d?)\W+\d/.exec(text)).filter(Boolean);
  const hasDayFirst = matches.some(([, first, second]) => first > 12 && second <= 12);
  const hasMonthFirst = matches.some(([, first, second]) => second > 12 && first <= 12);
  if (hasDayFirst === hasMonthFirst) {
    return null;
  }
  return hasDayFirst ? 'dayFirst' : 'monthFirst';
}

function buildDateOrderQuestion(text, reading) {
  const [firstMonth, secondMonth] = [reading.dayFirst, reading.monthFirst]
    .sort()
    .map((date) => formatDate(date, 'MMMM'));
  const options = ['dayFirst', 'monthFirst'].map((value) => ({ value, label: formatDate(reading[value]) }));
  return { question: { id: 'dateOrder', prompt: `Is ${text} in ${firstMonth} or ${secondMonth}?`, options } };
}

/** The cell parser for a date or a year of birth. */
export function parseBirth(text, { today, answers, dateOrder }) {
  const reading = readBirthText(text, today);
  const order = dateOrder ?? answers.dateOrder;
  if (reading.dayFirst && reading.monthFirst && !order) {
    return buildDateOrderQuestion(text, reading);
  }
  const date = reading.date ?? reading[order] ?? reading.dayFirst ?? reading.monthFirst;
  const year = date ? getYear(date) : reading.year;
  if (!year || year < MIN_BIRTH_YEAR) {
    return { error: `“${text}” isn’t a date or a year.` };
  }
  if (year > getYear(today) || date > today) {
    return { error: `${text} is in the future.` };
  }
  return { fields: date ? { dateOfBirth: date } : { birthYear: year } };
}
