import { isOpenTask } from '../../domain/tasks/schema';
import { HorseAlertLine } from '../horses/HorseAlertLine';
import { Text } from '../ui';

/** The first line of the notes of `task`, and the alerts of its horses. */
export function TaskNotes({ task }) {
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
