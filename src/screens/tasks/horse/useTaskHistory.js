import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { sortByKey } from '../../../domain/arrays';
import { buildTaskHistoryQuery, TASK_HISTORY_PAGE_SIZE } from '../../../domain/tasks/queries';
import { useFetchedRecords } from '../../../hooks/useFetchedRecords';
import { selectIsStaff, selectStableId } from '../../../store/session/selectors';
import { selectHorseTasks } from '../../../store/tasks/selectors';

/** Returns the done tasks of `horseId`, newest first, a page at a time. A limited member's cache has all of theirs. */
export function useTaskHistory(horseId) {
  const stableId = useSelector(selectStableId);
  const isStaff = useSelector(selectIsStaff);
  const horseTasks = useSelector((state) => selectHorseTasks(state, horseId));
  const [{ endAt, visibleCount }, setPage] = useState(() => ({
    endAt: Date.now(),
    visibleCount: TASK_HISTORY_PAGE_SIZE,
  }));
  const query = useMemo(
    () => (isStaff ? buildTaskHistoryQuery({ stableId, horseId, endAt }) : null),
    [endAt, horseId, isStaff, stableId],
  );
  const request = useFetchedRecords('tasks', query);
  const doneTasks = sortByKey(
    horseTasks.filter(({ status }) => status === 'done'),
    ({ completedAt }) => -completedAt,
  );
  const hasNextPage = request.records.length === TASK_HISTORY_PAGE_SIZE;

  return {
    request,
    tasks: doneTasks.slice(0, visibleCount),
    hasEarlierTasks: hasNextPage || doneTasks.length > visibleCount,
    showEarlierTasks: () =>
      setPage({
        endAt: hasNextPage ? request.records.at(-1).completedAt : endAt,
        visibleCount: visibleCount + TASK_HISTORY_PAGE_SIZE,
      }),
  };
}
