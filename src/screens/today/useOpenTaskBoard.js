import { useNavigation } from '@react-navigation/native';
import { DEFAULT_TASK_FILTERS } from '../../domain/tasks/filters';
import { useTaskFilters } from '../../hooks/useTaskFilters';

/** Returns a function that opens the Task Board with `filters`, and with the defaults for the others. */
export function useOpenTaskBoard() {
  const navigation = useNavigation();
  const [, updateFilters] = useTaskFilters();
  return function openTaskBoard(filters) {
    updateFilters({ ...DEFAULT_TASK_FILTERS, ...filters });
    navigation.navigate('Tasks', { status: 'todo' });
  };
}
