import { getCollectionPath } from '../records/paths';

export const TASK_HISTORY_PAGE_SIZE = 20;

/** Returns one page of the tasks of `horseId` that were completed up to `endAt`, newest first. */
export function buildTaskHistoryQuery({ stableId, horseId, endAt }) {
  return {
    path: getCollectionPath(stableId, 'tasks'),
    filters: [
      ['horseIds', 'array-contains', horseId],
      ['completedAt', '<=', endAt],
    ],
    orderBy: ['completedAt', 'desc'],
    limit: TASK_HISTORY_PAGE_SIZE,
  };
}

export function buildCompletedTasksQuery({ stableId, startAt, endAt }) {
  return {
    path: getCollectionPath(stableId, 'tasks'),
    filters: [
      ['completedAt', '>=', startAt],
      ['completedAt', '<', endAt],
    ],
  };
}
