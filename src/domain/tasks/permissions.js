// These predicates mirror the tasks block of firestore.rules.
import { isOwner, isStaff } from '../team/roles';

export function canMoveTask(task, membership) {
  return (
    isOwner(membership) ||
    task.assigneeId === membership?.userId ||
    (task.assigneeId === null && isStaff(membership))
  );
}

export function canEditTask(task, membership) {
  return isStaff(membership) && (canMoveTask(task, membership) || task.createdBy === membership.userId);
}
