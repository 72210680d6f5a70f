import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { countDaysBetween, getYear, toCalendarDate, toClockTime } from './calendar';

const LABEL_BY_DAY_OFFSET = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Formats a calendar `date` with a date-fns `pattern`. The default gives "14 April 2015". */
export function formatDate(date, pattern = 'd MMMM yyyy') {
  return format(parseISO(date), pattern);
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
