import isEqual from 'fast-deep-equal';
import { buildCreate, buildDelete, buildUpdate, markOptional } from '../records/changes';
import { getContent, isLiveRecord } from '../records/records';
import { isStaff } from '../team/roles';
import { getNextTaskFields, getNextTaskId } from './recurrence';

function buildCompletion(task, fields, { nextTask, membership, timeZone, now }) {
  const completionFields = { ...fields, completedAt: now, completedBy: membership.userId };
  const nextTaskFields = getNextTaskFields(task, timeZone);
  // A limited member cannot read a next instance that was reassigned, so their transaction must omit it.
  const isNextTaskUnreadable = !isStaff(membership) && task.nextTaskId !== null && !nextTask;
  if (!nextTaskFields || isNextTaskUnreadable) {
    return [buildUpdate('tasks', task, completionFields)];
  }
  const nextTaskId = task.nextTaskId ?? getNextTaskId(task.id);
  return [
    buildUpdate('tasks', task, { ...completionFields, nextTaskId }),
    // The collection's `refreshCreate` needs `timeZone`.
    { ...buildCreate('tasks', nextTaskId, nextTaskFields), timeZone },
  ];
}

function isUnmodified(nextTask, task, timeZone) {
  return isEqual(getContent(nextTask), {
    ...getNextTaskFields(task, timeZone),
    sortIndex: nextTask.sortIndex,
  });
}

function buildReopening(task, fields, { nextTask, timeZone }) {
  const update = buildUpdate('tasks', task, { ...fields, completedAt: null, completedBy: null });
  return isLiveRecord(nextTask) && isUnmodified(nextTask, task, timeZone)
    ? [update, markOptional(buildDelete('tasks', nextTask))]
    : [update];
}

/**
 * Returns the changes that give `task` the `status` and `sortIndex` in `fields`. Completing a recurring task
 * creates its next instance, and reopening it deletes that instance unless someone has changed it.
 * `context` is `{ nextTask, membership, timeZone, now }`, where `nextTask` can be a tombstone or undefined.
 */
export function buildMoveChanges(task, fields, context) {
  if (fields.status === 'done' && task.status !== 'done') {
    return buildCompletion(task, fields, context);
  }
  if (fields.status !== 'done' && task.status === 'done') {
    return buildReopening(task, fields, context);
  }
  return [buildUpdate('tasks', task, fields)];
}
