import { isOpenTask } from '../../domain/tasks/schema';
import { HorseAlertLine } from '../horses/HorseAlertLine';
import { Text } from '../ui';

/** What to know before starting `task`: the first line of its notes, and its horses' alerts. */
export function TaskAdvice({ task }) {
  if (!isOpenTask(task)) {
    return null;
  }
  return (
    <>
      {task.notes !== null && (
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {task.notes}
        </Text>
      )}
      <HorseAlertLine horseIds={task.horseIds} />
    </>
  );
}
