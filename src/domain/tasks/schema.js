import { z } from 'zod';
import {
  dateSchema,
  flagSchema,
  idSchema,
  instantSchema,
  makeEnum,
  makeList,
  makeOptional,
  optionalIdSchema,
  optionalTextSchema,
} from '../records/fieldSchemas';

export const TASK_STATUS_LABELS = { todo: 'To do', inProgress: 'In progress', done: 'Done' };
export const TASK_CATEGORY_LABELS = {
  care: 'Care',
  training: 'Training',
  vet: 'Vet',
  farrier: 'Farrier',
  other: 'Other',
};
export const RECURRENCE_LABELS = { none: 'Once', daily: 'Daily', weekly: 'Weekly' };
export const OPEN_TASK_STATUSES = ['todo', 'inProgress'];

export const MAX_TASK_HORSE_COUNT = 200;
export const MAX_RECURRENCE_INTERVAL = 104;

export const taskSchema = z.object({
  title: z.string(),
  notes: optionalTextSchema,
  horseIds: makeList(idSchema),
  assigneeId: optionalIdSchema,
  category: makeEnum(TASK_CATEGORY_LABELS).default('care'),
  dueAt: makeOptional(instantSchema),
  // False for a task that is due on the date of `dueAt` at no particular time.
  hasDueTime: flagSchema,
  recurrence: makeEnum(RECURRENCE_LABELS).default('none'),
  recurrenceInterval: z.int().positive().default(1),
  recurrenceEndDate: makeOptional(dateSchema),
  status: makeEnum(TASK_STATUS_LABELS).default('todo'),
  sortIndex: z.number().default(0),
  completedAt: makeOptional(instantSchema),
  completedBy: optionalIdSchema,
  parentTaskId: optionalIdSchema,
  // Set by the first completion and never changed. After an undo it can refer to a tombstone.
  nextTaskId: optionalIdSchema,
  createdBy: idSchema,
});

export function isOpenTask(task) {
  return task.status !== 'done';
}
