import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { toCalendarDate } from '../../domain/time/calendar';
import { formatRelativeDate } from '../../domain/time/format';
import { useCalendar } from '../../hooks/useClock';
import { useToast } from '../../hooks/useToast';
import { deleteTask, skipTask, updateTasks } from '../../store/tasks/thunks';
import { SPACING } from '../../theme/tokens';
import { Button } from '../ui';

export function SkipButton({ task }) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const { today, timeZone } = useCalendar();

  function undoSkip() {
    const fields = { dueAt: task.dueAt, sortIndex: task.sortIndex };
    dispatch(updateTasks('Restore', [{ taskId: task.id, fields }]));
  }

  function handlePress() {
    const dueAt = dispatch(skipTask(task));
    if (dueAt === null) {
      const message = 'This course has ended, so there’s no date to skip to.';
      showToast({ message, actionLabel: 'Delete it', onAction: () => dispatch(deleteTask(task)) });
    } else {
      const message = `Skipped. Next due: ${formatRelativeDate(toCalendarDate(dueAt, timeZone), today)}`;
      showToast({ message, actionLabel: 'Undo', onAction: undoSkip });
    }
  }

  return (
    <Button
      title="Skip"
      label={`Skip ${task.title}`}
      variant="plain"
      isCompact
      style={styles.button}
      onPress={handlePress}
    />
  );
}

const styles = StyleSheet.create({ button: { marginLeft: SPACING.sm } });
