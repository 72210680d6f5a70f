import { useCallback, useMemo } from 'react';
import { DEFAULT_TASK_FILTERS } from '../domain/tasks/filters';
import { useToday } from './useClock';
import { useViewState } from './useViewState';

/** Returns `[filters, updateFilters]` of the Task Board. They persist, but each day starts on today's period. */
export function useTaskFilters() {
  const today = useToday();
  const [storedFilters, storeFilters] = useViewState('taskFilters', DEFAULT_TASK_FILTERS);
  const { assigneeId, horseId } = storedFilters;
  const period = storedFilters.selectionDate === today ? storedFilters.period : DEFAULT_TASK_FILTERS.period;
  const filters = useMemo(() => ({ period, assigneeId, horseId }), [period, assigneeId, horseId]);
  const updateFilters = useCallback(
    (changedFilters) => storeFilters({ ...filters, ...changedFilters, selectionDate: today }),
    [filters, storeFilters, today],
  );
  return [filters, updateFilters];
}
