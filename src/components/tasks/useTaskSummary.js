import { useSelector } from 'react-redux';
import { formatDue, isOverdue } from '../../domain/tasks/dueDates';
import { canEditTask, canMoveTask } from '../../domain/tasks/permissions';
import { formatCount, getShortName } from '../../domain/text/format';
import { formatInstant } from '../../domain/time/format';
import { useCalendar } from '../../hooks/useClock';
import { selectHorseName } from '../../store/horses/selectors';
import { selectMembership } from '../../store/session/selectors';
import { selectMemberName } from '../../store/team/selectors';

/** A horse that is not shared with the user is counted and not named. */
function selectHorsesText(state, horseIds) {
  if (horseIds.length === 0) {
    return null;
  }
  return (
    (horseIds.length === 1 && selectHorseName(state, horseIds[0])) || formatCount(horseIds.length, 'horse')
  );
}

/** Returns the texts that describe `task`, each null where it does not apply, and what the user may do. */
export function useTaskSummary(task) {
  const calendar = useCalendar();
  const membership = useSelector(selectMembership);
  const horsesText = useSelector((state) => selectHorsesText(state, task.horseIds));
  const assigneeName = useSelector((state) => task.assigneeId && selectMemberName(state, task.assigneeId));
  const completedByName = useSelector(
    (state) => task.completedBy && selectMemberName(state, task.completedBy),
  );
  const isTaskOverdue = isOverdue(task, calendar);

  return {
    horsesText,
    assigneeName,
    dueText: formatDue(task, calendar),
    completionText:
      completedByName &&
      `Done by ${getShortName(completedByName)}, ${formatInstant(task.completedAt, calendar)}`,
    isOverdue: isTaskOverdue,
    canMove: canMoveTask(task, membership),
    canSkip: isTaskOverdue && task.recurrence !== 'none' && canEditTask(task, membership),
  };
}
