import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useDispatch } from 'react-redux';
import { TASK_STATUS_LABELS } from '../../domain/tasks/schema';
import { useToast } from '../../hooks/useToast';
import { moveTask, undoTaskMove } from '../../store/tasks/thunks';

function describeMove(task, status) {
  if (status === task.status) {
    return `Moved “${task.title}”`;
  }
  return `${TASK_STATUS_LABELS[status]}: ${task.title}`;
}

/** Returns a function that moves `task` to `{ status, afterTaskId?, beforeTaskId? }` and offers Undo. */
export function useMoveTask() {
  const dispatch = useDispatch();
  const showToast = useToast();

  return function moveTaskWithUndo(task, destination) {
    const { status, afterTaskId, beforeTaskId } = destination;
    if (status === task.status && !afterTaskId && !beforeTaskId) {
      return;
    }
    dispatch(moveTask({ taskId: task.id, ...destination }));
    if (status === 'done') {
      notificationAsync(NotificationFeedbackType.Success);
    }
    showToast({
      message: describeMove(task, status),
      actionLabel: 'Undo',
      onAction: () => dispatch(undoTaskMove(task)),
    });
  };
}
