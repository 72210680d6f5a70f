import { filterTasks } from './filters';
import { sortTasks } from './ordering';
import { isOpenTask } from './schema';

/**
 * Splits `periodTasks`, which are in board order, into `columns` by status. `nextUpTasks` are those of `laterTasks`
 * that follow a task of the period, so that completing a recurring task shows its next instance at once.
 */
export function buildBoard({ periodTasks, laterTasks, filters }) {
  const tasks = filterTasks(periodTasks, filters);
  const getColumn = (status) => tasks.filter((task) => task.status === status);
  const nextTaskIds = new Set(periodTasks.map(({ nextTaskId }) => nextTaskId));
  return {
    columns: { todo: getColumn('todo'), inProgress: getColumn('inProgress'), done: getColumn('done') },
    nextUpTasks: sortTasks(filterTasks(laterTasks, filters).filter(({ id }) => nextTaskIds.has(id))),
  };
}

export function getTaskProgress(tasks) {
  return { doneCount: tasks.length - tasks.filter(isOpenTask).length, totalCount: tasks.length };
}

/** Returns `tasks` in board order, with the open ones first. */
export function sortOpenTasksFirst(tasks) {
  const sortedTasks = sortTasks(tasks);
  return [...sortedTasks.filter(isOpenTask), ...sortedTasks.filter((task) => !isOpenTask(task))];
}

/** True for an open vet or farrier task that has a date. */
export function isPlannedVisit(task) {
  return isOpenTask(task) && task.dueAt !== null && (task.category === 'vet' || task.category === 'farrier');
}
