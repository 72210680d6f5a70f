// Tasks are filtered per cache partition, so a move tests only the tasks that share a partition with it.
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { concatLists, createSorter, groupByKey, sortByKey } from '../../domain/arrays';
import { buildBoard, getTaskProgress, isPlannedVisit, sortOpenTasksFirst } from '../../domain/tasks/board';
import { createPeriodPredicate, filterTasks } from '../../domain/tasks/filters';
import { compareTasks } from '../../domain/tasks/ordering';
import { addCalendarDays, getDayBounds } from '../../domain/time/calendar';
import { selectRecord, selectRecordsByPartition } from '../records/selectors';
import { selectTimeZone, selectUserId } from '../session/selectors';

const filterPartition = weakMapMemoize((tasks, predicate) => tasks.filter(predicate));

const filterPartitions = weakMapMemoize((partitions, predicate) =>
  concatLists(partitions.map((tasks) => filterPartition(tasks, predicate))),
);

/** The result is memoised on the identity of `predicate`. */
function selectMatchingTasks(state, predicate) {
  return filterPartitions(selectRecordsByPartition(state, 'tasks'), predicate);
}

const sortPeriodTasks = createSorter(compareTasks);
const getPeriodPredicate = weakMapMemoize(createPeriodPredicate);
const getStatusPredicate = weakMapMemoize((status) => (task) => task.status === status);
const getHorsePredicate = weakMapMemoize((horseId) => (task) => task.horseIds.includes(horseId));
const getLaterPredicate = weakMapMemoize(
  (isInPeriod) => (task) => task.status === 'todo' && !isInPeriod(task),
);
const getWeekAheadBounds = weakMapMemoize((today, timeZone) => ({
  startAt: getDayBounds(today, timeZone).startAt,
  endAt: getDayBounds(addCalendarDays(today, 7), timeZone).endAt,
}));

export const selectTask = (state, taskId) => selectRecord(state, 'tasks', taskId);
export const selectTasksByStatus = (state, status) => selectMatchingTasks(state, getStatusPredicate(status));
export const selectHorseTasks = (state, horseId) => selectMatchingTasks(state, getHorsePredicate(horseId));

export function selectPeriodTasks(state, today, period) {
  return selectMatchingTasks(state, getPeriodPredicate(period, today, selectTimeZone(state)));
}

function selectLaterTasks(state, today, period) {
  return selectMatchingTasks(
    state,
    getLaterPredicate(getPeriodPredicate(period, today, selectTimeZone(state))),
  );
}

export const selectTodayTasks = (state, today) => selectPeriodTasks(state, today, 'today');

/** Takes `(state, today, filters)` and returns `{ columns, nextUpTasks }`. */
export const selectTaskBoard = createSelector(
  [
    (state, today, filters) => selectPeriodTasks(state, today, filters.period),
    (state, today, filters) => selectLaterTasks(state, today, filters.period),
    (_state, _today, filters) => filters,
  ],
  (periodTasks, laterTasks, filters) =>
    buildBoard({ periodTasks: sortPeriodTasks(periodTasks), laterTasks, filters }),
);

/** Takes `(state, today)` and returns the user's tasks of the day, open ones first. */
export const selectMyTasks = createSelector([selectTodayTasks, selectUserId], (tasks, assigneeId) =>
  sortOpenTasksFirst(filterTasks(tasks, { assigneeId })),
);

/** Takes `(state, today)` and returns a Map from `assigneeId`, which can be null, to the day's progress. */
export const selectTaskProgressByAssignee = createSelector([selectTodayTasks], (tasks) => {
  const groups = [...groupByKey(tasks, ({ assigneeId }) => assigneeId)];
  return new Map(groups.map(([assigneeId, group]) => [assigneeId, getTaskProgress(group)]));
});

export function selectUnassignedTaskCount(state, today) {
  const progress = selectTaskProgressByAssignee(state, today).get(null);
  return progress ? progress.totalCount - progress.doneCount : 0;
}

/** Returns the open vet and farrier tasks that have a date, earliest first. */
export const selectPlannedVisits = createSelector(
  [(state) => selectMatchingTasks(state, isPlannedVisit)],
  (tasks) => sortByKey(tasks, ({ dueAt }) => dueAt),
);

/** Takes `(state, today)` and returns the visits from today to seven days ahead. */
export const selectUpcomingVisits = createSelector(
  [selectPlannedVisits, (state, today) => getWeekAheadBounds(today, selectTimeZone(state))],
  (visits, { startAt, endAt }) => visits.filter(({ dueAt }) => dueAt >= startAt && dueAt < endAt),
);
