import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { FetchNotice } from '../../components/sync/FetchNotice';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  FloatingButton,
  IconButton,
  Screen,
  ScreenBlock,
  ScreenHeader,
  SkeletonList,
} from '../../components/ui';
import { getInitialTaskFields } from '../../domain/tasks/filters';
import { useToday } from '../../hooks/useClock';
import { useTaskFilters } from '../../hooks/useTaskFilters';
import { selectIsLoaded } from '../../store/records/selectors';
import { selectIsOwner, selectIsStaff, selectStable } from '../../store/session/selectors';
import { selectTaskBoard } from '../../store/tasks/selectors';
import { Board } from './board/Board';
import { BoardDatePicker } from './board/BoardDatePicker';
import { BoardEmptyState } from './board/BoardEmptyState';
import { BoardFilters } from './board/BoardFilters';
import { ReassignButton } from './board/ReassignButton';
import { usePastTasks } from './board/usePastTasks';

/** Route parameters: `{ status? }`, the column that a phone shows. */
export function TaskBoardScreen({ navigation, route }) {
  const today = useToday();
  const stable = useSelector(selectStable);
  const isStaff = useSelector(selectIsStaff);
  const isOwner = useSelector(selectIsOwner);
  const [filters, updateFilters] = useTaskFilters();
  const board = useSelector((state) => selectTaskBoard(state, today, filters));
  const pastRequest = usePastTasks(filters.period, today);
  const isLoaded = useSelector((state) => selectIsLoaded(state, 'tasks')) && pastRequest.status !== 'loading';
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  const closeDatePicker = useCallback(() => setIsDatePickerOpen(false), []);

  const { todo, inProgress, done } = board.columns;
  const openTasks = [...todo, ...inProgress];
  const taskCount = openTasks.length + done.length;
  const hasCards = taskCount + board.nextUpTasks.length > 0;
  const progressText = `${done.length} of ${taskCount} done${filters.period === 'today' ? ' today' : ''}`;

  function openNewTask() {
    navigation.navigate('TaskEdit', { initialFields: getInitialTaskFields(filters, today, stable.timeZone) });
  }

  return (
    <Screen isFullWidth>
      <ScreenHeader title="Tasks" subtitle={taskCount > 0 ? progressText : stable.name}>
        {isOwner && openTasks.length > 0 && <ReassignButton tasks={openTasks} />}
        <IconButton
          icon="calendar-blank-outline"
          label="Choose a day"
          onPress={() => setIsDatePickerOpen(!isDatePickerOpen)}
        />
      </ScreenHeader>
      <SyncBanner />
      <ScreenBlock>
        <BoardFilters filters={filters} onChange={updateFilters} />
        {isDatePickerOpen && <BoardDatePicker onClose={closeDatePicker} />}
        <FetchNotice request={pastRequest} subject="Tasks done over a week ago" />
        {!hasCards && !isLoaded && <SkeletonList imageSize={28} />}
      </ScreenBlock>
      {hasCards && (
        <Board
          board={board}
          selectedStatus={route.params?.status ?? 'todo'}
          onStatusChange={(status) => navigation.setParams({ status })}
        />
      )}
      {!hasCards && isLoaded && (
        <BoardEmptyState filters={filters} onChange={updateFilters} onAdd={openNewTask} />
      )}
      {isStaff && (hasCards || !isLoaded) && <FloatingButton label="Add a task" onPress={openNewTask} />}
    </Screen>
  );
}
