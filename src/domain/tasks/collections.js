import { FULL_SCOPE } from '../records/scopes';
import { isStaff } from '../team/roles';
import { DAY_MS } from '../time/calendar';
import { OPEN_TASK_STATUSES, taskSchema } from './schema';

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
  isSameOutcome: (change, task) => change.changedFields.status === 'done' && task.status === 'done',
  getTitle: (task) => task.title,
};
