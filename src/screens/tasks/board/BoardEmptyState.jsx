import { useSelector } from 'react-redux';
import { Button, EmptyState } from '../../../components/ui';
import { DEFAULT_TASK_FILTERS } from '../../../domain/tasks/filters';
import { selectIsStaff } from '../../../store/session/selectors';
import { selectTasksByStatus } from '../../../store/tasks/selectors';

export function BoardEmptyState({ filters, onChange, onAdd }) {
  const isStaff = useSelector(selectIsStaff);
  const hasLaterTasks = useSelector((state) => selectTasksByStatus(state, 'todo').length > 0);

  if (filters.period !== 'today' || filters.assigneeId || filters.horseId) {
    return (
      <EmptyState
        icon="filter-outline"
        tone="neutral"
        title="No tasks match"
        message="Try another day, person or horse."
      >
        <Button title="Clear filters" variant="tonal" onPress={() => onChange(DEFAULT_TASK_FILTERS)} />
        {isStaff && <Button title="Add a task" variant="plain" onPress={onAdd} />}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      title="No tasks today"
      message={
        isStaff
          ? 'Plan the day’s care and training here, and the team ticks it off.'
          : 'Tasks appear here when the stable assigns them to you.'
      }
    >
      {isStaff && <Button title="Add a task" icon="plus" onPress={onAdd} />}
      {hasLaterTasks && (
        <Button title="See later tasks" variant="plain" onPress={() => onChange({ period: 'all' })} />
      )}
    </EmptyState>
  );
}
