import { FULL_SCOPE } from '../records/scopes';
import { isStaff } from '../team/roles';
import { DAY_MS } from '../time/calendar';
import { getNextTaskFields } from './recurrence';
import {
  OPEN_TASK_STATUSES,
  RECURRENCE_LABELS,
  TASK_CATEGORY_LABELS,
  TASK_STATUS_LABELS,
  taskSchema,
} from './schema';

/** A next instance copies the server's version of its parent, which can be newer than the one completed. */
function refreshNextTask(change, serverRecords) {
  const parentTask = serverRecords.find((record) => record?.id === change.changedFields.parentTaskId);
  if (!parentTask || parentTask.deleted) {
    return change;
  }
  const changedFields = getNextTaskFields(parentTask, change.timeZone);
  return changedFields && { ...change, changedFields };
}

function getDependentTaskFields(task) {
  return {
    ...(task.dueAt === null && task.recurrence !== 'none' && { recurrence: 'none' }),
    ...(task.status !== 'done' && task.completedAt !== null && { completedAt: null, completedBy: null }),
  };
}

export const tasks = {
  schema: taskSchema,
  getScope: (membership) => (isStaff(membership) ? FULL_SCOPE : [['assigneeId', '==', membership.userId]]),
  tombstoneFields: ['assigneeId', 'createdBy', 'parentTaskId'],
  window: {
    durationMs: 7 * DAY_MS,
    getFilters: (startAt) => [
      ['status', 'in', OPEN_TASK_STATUSES],
      ['completedAt', '>=', startAt],
    ],
  },
  hasDeterministicIds: true,
  isSameOutcome: (change, task) => change.changedFields.status === task.status,
  refreshCreate: refreshNextTask,
  getDependentFields: getDependentTaskFields,
  getTitle: (task) => task.title,
  displayFields: {
    title: { label: 'Title' },
    status: { label: 'Status', valueLabels: TASK_STATUS_LABELS },
    category: { label: 'Category', valueLabels: TASK_CATEGORY_LABELS },
    horseIds: { label: 'Horses', collection: 'horses' },
    assigneeId: { label: 'Assignee', collection: 'members' },
    dueAt: { label: 'Due date' },
    recurrence: { label: 'Repeat', valueLabels: RECURRENCE_LABELS },
    recurrenceInterval: {
      label: 'Interval',
      formatValue: (weekCount) => (weekCount > 1 ? `Every ${weekCount} weeks` : ''),
    },
    recurrenceEndDate: { label: 'Last day' },
    notes: { label: 'Notes' },
  },
};
