import { countDaysBetween, getYear, toCalendarDate, toClockTime } from './calendar';

const LABEL_BY_DAY_OFFSET = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

/** Formats a calendar `date` with a `pattern` of space-separated tokens. The default gives "14 April 2015". */
export function formatDate(date, pattern = 'd MMMM yyyy') {
  const utcDate = new Date(date);
  const monthName = MONTH_NAMES[utcDate.getUTCMonth()];
  const weekdayName = WEEKDAY_NAMES[utcDate.getUTCDay()];
  const textByToken = {
    d: utcDate.getUTCDate(),
    MMM: monthName.slice(0, 3),
    MMMM: monthName,
    EEE: weekdayName.slice(0, 3),
    EEEE: weekdayName,
    yyyy: utcDate.getUTCFullYear(),
  };
  return pattern.replace(/\w+/g, (token) => textByToken[token]);
}

/** Returns "6 Jan", with the year when it differs from that of `today`. */
export function formatShortDate(date, today) {
  return formatDate(date, getYear(date) === getYear(today) ? 'd MMM' : 'd MMM yyyy');
}

/** Returns "Yesterday", "Today", "Tomorrow", the weekday within the next six days, or the short date. */
export function formatRelativeDate(date, today) {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset > 1 && dayOffset < 7) {
    return formatDate(date, 'EEEE');
  }
  return LABEL_BY_DAY_OFFSET[dayOffset] ?? formatShortDate(date, today);
}

/** Returns the clock time of `instant`, preceded by its relative date unless that is `today`. */
export function formatInstant(instant, { timeZone, today }) {
  const date = toCalendarDate(instant, timeZone);
  const clockTime = toClockTime(instant, timeZone);
  return date === today ? clockTime : `${formatRelativeDate(date, today)} ${clockTime}`;
}
