// An instant is epoch milliseconds, a date is "YYYY-MM-DD" and a clock time is "HH:mm".
// This is the only module that converts between time zones.
import { TZDate, tzOffset } from '@date-fns/tz';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const midnightOffsets = new Map();

function getMidnightOffset(dayIndex, timeZone) {
  const key = `${timeZone}/${dayIndex}`;
  if (!midnightOffsets.has(key)) {
    midnightOffsets.set(key, tzOffset(timeZone, new Date(dayIndex * DAY_MS)));
  }
  return midnightOffsets.get(key);
}

/** `tzOffset` is slow on Hermes, so it runs per instant only on a UTC day that has a transition. */
function getOffsetMinutes(instant, timeZone) {
  const dayIndex = Math.floor(instant / DAY_MS);
  const offset = getMidnightOffset(dayIndex, timeZone);
  const hasTransition = offset !== getMidnightOffset(dayIndex + 1, timeZone);
  return hasTransition ? tzOffset(timeZone, new Date(instant)) : offset;
}

function toLocalIsoString(instant, timeZone) {
  return new Date(instant + getOffsetMinutes(instant, timeZone) * MINUTE_MS).toISOString();
}

export function toCalendarDate(instant, timeZone) {
  return toLocalIsoString(instant, timeZone).slice(0, 10);
}

export function toClockTime(instant, timeZone) {
  return toLocalIsoString(instant, timeZone).slice(11, 16);
}

export function toInstant(date, clockTime, timeZone) {
  const [year, month, day] = date.split('-').map(Number);
  const [hour, minute] = clockTime.split(':').map(Number);
  return new TZDate(year, month - 1, day, hour, minute, timeZone).getTime();
}

/** Returns the instants of `date` in `timeZone`: `startAt` is inclusive and `endAt` is exclusive. */
export function getDayBounds(date, timeZone) {
  return {
    startAt: toInstant(date, '00:00', timeZone),
    endAt: toInstant(addCalendarDays(date, 1), '00:00', timeZone),
  };
}

export function addCalendarDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function getYear(date) {
  return Number(date.slice(0, 4));
}

export function getToday(timeZone) {
  return toCalendarDate(Date.now(), timeZone);
}
