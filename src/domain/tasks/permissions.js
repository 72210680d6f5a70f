// These predicates mirror the tasks block of firestore.rules.
import { isManager, isStaff } from '../team/roles';

export function canMoveTask(task, membership) {
  return (
    isManager(membership) ||
    task.assigneeId === membership?.userId ||
    (task.assigneeId === null && isStaff(membership))
  );
}

export function canEditTask(task, membership) {
  return isStaff(membership) && (canMoveTask(task, membership) || task.createdBy === membership.userId);
}
