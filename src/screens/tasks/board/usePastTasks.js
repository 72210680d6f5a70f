import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { PERIOD_LABELS } from '../../../domain/tasks/filters';
import { buildCompletedTasksQuery } from '../../../domain/tasks/queries';
import { getDayBounds } from '../../../domain/time/calendar';
import { useFetchedRecords } from '../../../hooks/useFetchedRecords';
import { selectIsStaff, selectStableId, selectTimeZone } from '../../../store/session/selectors';

/** Loads the tasks completed on `period` if it is a past date. A limited member's cache has all of theirs. */
export function usePastTasks(period, today) {
  const stableId = useSelector(selectStableId);
  const timeZone = useSelector(selectTimeZone);
  const isNeeded = useSelector(selectIsStaff) && !(period in PERIOD_LABELS) && period < today;
  const query = useMemo(
    () => (isNeeded ? buildCompletedTasksQuery({ stableId, ...getDayBounds(period, timeZone) }) : null),
    [isNeeded, period, stableId, timeZone],
  );
  return useFetchedRecords('tasks', query);
}
