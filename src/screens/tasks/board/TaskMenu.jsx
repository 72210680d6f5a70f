import { useSelector } from 'react-redux';
import { useMoveTask } from '../../../components/tasks/useMoveTask';
import { ActionSheet } from '../../../components/ui';
import { getAnchor } from '../../../domain/tasks/ordering';
import { TASK_STATUS_LABELS } from '../../../domain/tasks/schema';
import { selectTask } from '../../../store/tasks/selectors';
import { STATUSES } from './dragGeometry';

const STATUS_ICONS = { todo: 'circle-outline', inProgress: 'progress-clock', done: 'check-circle-outline' };

function listColumnMoves(task) {
  return STATUSES.filter((status) => status !== task.status).map((status) => ({
    title: `Move to ${TASK_STATUS_LABELS[status]}`,
    icon: STATUS_ICONS[status],
    destination: { status },
  }));
}

/** A task under "Next up" is not among `columnTasks`, and cannot be reordered. */
function listReorderMoves(task, columnTasks) {
  const index = columnTasks.findIndex(({ id }) => id === task.id);
  const followingCount = index === -1 ? 0 : columnTasks.length - index - 1;
  return [
    index > 1 && { title: 'Move to top', icon: 'arrow-collapse-up', insertionIndex: 0 },
    index > 0 && { title: 'Move up', icon: 'arrow-up', insertionIndex: index - 1 },
    followingCount > 0 && { title: 'Move down', icon: 'arrow-down', insertionIndex: index + 2 },
    followingCount > 1 && {
      title: 'Move to bottom',
      icon: 'arrow-collapse-down',
      insertionIndex: columnTasks.length,
    },
  ]
    .filter(Boolean)
    .map(({ insertionIndex, ...move }) => ({
      ...move,
      destination: { status: task.status, ...getAnchor(columnTasks, task.id, insertionIndex) },
    }));
}

/** The tap equivalent of every drag. */
export function TaskMenu({ taskId, columns, onClose }) {
  const moveTask = useMoveTask();
  const task = useSelector((state) => selectTask(state, taskId));
  const moves = task ? [...listColumnMoves(task), ...listReorderMoves(task, columns[task.status])] : [];
  const actions = moves.map(({ destination, ...action }) => ({
    ...action,
    onPress: () => moveTask(task, destination),
  }));
  return <ActionSheet isVisible={Boolean(task)} title={task?.title} actions={actions} onClose={onClose} />;
}
