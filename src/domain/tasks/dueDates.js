import { toCalendarDate, toClockTime, toInstant } from '../time/calendar';
import { formatInstant, formatRelativeDate } from '../time/format';
import { isOpenTask } from './schema';

// Midday keeps its date if the stable moves to a nearby time zone.
const UNTIMED_CLOCK_TIME = '12:00';

/** Returns `dueAt` and `hasDueTime` for a `dueDate` and a `dueTime`, either of which can be null. */
export function toDueFields({ dueDate, dueTime = null }, timeZone) {
  return {
    dueAt: dueDate ? toInstant(dueDate, dueTime ?? UNTIMED_CLOCK_TIME, timeZone) : null,
    hasDueTime: Boolean(dueDate && dueTime),
  };
}

export function getDueDate(task, timeZone) {
  return task.dueAt ? toCalendarDate(task.dueAt, timeZone) : null;
}

export function getDueTime(task, timeZone) {
  return task.dueAt && task.hasDueTime ? toClockTime(task.dueAt, timeZone) : null;
}

/** A task becomes overdue when its day ends, whatever its time. */
export function isOverdue(task, { today, timeZone }) {
  return isOpenTask(task) && task.dueAt !== null && getDueDate(task, timeZone) < today;
}

/** Returns "08:00", "Yesterday 17:00" or "Tomorrow", and null for an undated task. */
export function formatDue(task, { today, timeZone }) {
  if (task.dueAt === null) {
    return null;
  }
  return task.hasDueTime
    ? formatInstant(task.dueAt, { today, timeZone })
    : formatRelativeDate(getDueDate(task, timeZone), today);
}
