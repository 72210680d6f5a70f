// Filters are { period, assigneeId, horseId }. A period is a key of PERIOD_LABELS or one calendar date.
import { addCalendarDays, getDayBounds } from '../time/calendar';
import { formatShortDate } from '../time/format';
import { toDueFields } from './dueDates';
import { isOpenTask } from './schema';

export const PERIOD_LABELS = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  week: 'Next 7 days',
  overdue: 'Overdue',
  all: 'All dates',
};

// The `assigneeId` filter that matches tasks without an assignee. Null matches every task.
export const UNASSIGNED = 'unassigned';

export const DEFAULT_TASK_FILTERS = { period: 'today', assigneeId: null, horseId: null };

export function formatPeriod(period, today) {
  return PERIOD_LABELS[period] ?? formatShortDate(period, today);
}

function getPeriodDates(period, today) {
  const tomorrow = addCalendarDays(today, 1);
  const datesByPeriod = {
    today: [today, today],
    tomorrow: [tomorrow, tomorrow],
    week: [today, addCalendarDays(today, 7)],
  };
  return datesByPeriod[period] ?? [period, period];
}

/** A range that starts `today` also holds the open tasks that are overdue, undated or already in progress. */
function createRangePredicate([firstDate, lastDate], today, timeZone) {
  const { startAt } = getDayBounds(firstDate, timeZone);
  const { endAt } = getDayBounds(lastDate, timeZone);
  const isInRange = (instant) => instant !== null && instant >= startAt && instant < endAt;
  const isCarriedOver = (task) =>
    task.status === 'inProgress' || (task.status === 'todo' && (task.dueAt === null || task.dueAt < startAt));
  return (task) =>
    isInRange(task.dueAt) || isInRange(task.completedAt) || (firstDate === today && isCarriedOver(task));
}

/** Returns a predicate that is true for the tasks of `period`. */
export function createPeriodPredicate(period, today, timeZone) {
  if (period === 'all') {
    return () => true;
  }
  if (period === 'overdue') {
    const { startAt } = getDayBounds(today, timeZone);
    return (task) => isOpenTask(task) && task.dueAt !== null && task.dueAt < startAt;
  }
  return createRangePredicate(getPeriodDates(period, today), today, timeZone);
}

/** Returns the fields with which a new task matches `filters`. */
export function getInitialTaskFields({ period, assigneeId, horseId }, today, timeZone) {
  const [dueDate] = ['overdue', 'all'].includes(period) ? [today] : getPeriodDates(period, today);
  return {
    ...toDueFields({ dueDate }, timeZone),
    assigneeId: assigneeId === UNASSIGNED ? null : assigneeId,
    horseIds: horseId ? [horseId] : [],
  };
}

export function filterTasks(tasks, { assigneeId, horseId }) {
  if (!assigneeId && !horseId) {
    return tasks;
  }
  return tasks.filter(
    (task) =>
      (!assigneeId || (task.assigneeId ?? UNASSIGNED) === assigneeId) &&
      (!horseId || task.horseIds.includes(horseId)),
  );
}
