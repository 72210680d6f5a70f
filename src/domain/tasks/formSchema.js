import { z } from 'zod';
import { makeOptionalTextInput, makeRequiredTextInput } from '../forms/inputSchemas';
import { dateSchema, makeEnum } from '../records/fieldSchemas';
import { getDueDate, getDueTime, toDueFields } from './dueDates';
import {
  MAX_RECURRENCE_INTERVAL,
  MAX_TASK_HORSE_COUNT,
  RECURRENCE_LABELS,
  TASK_CATEGORY_LABELS,
} from './schema';

const MAX_TITLE_LENGTH = 120;
const notesInputSchema = makeOptionalTextInput(4000);

function isValidInterval(text) {
  return /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_RECURRENCE_INTERVAL;
}

const taskValuesSchema = z
  .object({
    title: makeRequiredTextInput(MAX_TITLE_LENGTH, 'Say what needs doing.'),
    category: makeEnum(TASK_CATEGORY_LABELS),
    horseIds: z
      .array(z.string())
      .max(MAX_TASK_HORSE_COUNT, `A task can have up to ${MAX_TASK_HORSE_COUNT} horses.`),
    assigneeId: z.string().nullable(),
    dueDate: dateSchema.nullable(),
    dueTime: z.string().nullable(),
    recurrence: makeEnum(RECURRENCE_LABELS),
    recurrenceInterval: z.string().trim(),
    recurrenceEndDate: dateSchema.nullable(),
    notes: notesInputSchema,
  })
  .refine(({ recurrence, dueDate }) => recurrence === 'none' || dueDate !== null, {
    path: ['dueDate'],
    message: 'A repeating task needs a due date.',
  })
  .refine(
    ({ recurrence, recurrenceInterval }) => recurrence !== 'weekly' || isValidInterval(recurrenceInterval),
    {
      path: ['recurrenceInterval'],
      message: `Enter a number of weeks from 1 to ${MAX_RECURRENCE_INTERVAL}.`,
    },
  )
  .refine(
    ({ recurrence, dueDate, recurrenceEndDate }) =>
      recurrence === 'none' || !dueDate || !recurrenceEndDate || recurrenceEndDate >= dueDate,
    { path: ['recurrenceEndDate'], message: 'The last day can’t be before the due date.' },
  );

/** Returns the schema that turns the values of Task Edit into task fields. Times are read in `timeZone`. */
export function createTaskFormSchema(timeZone) {
  return taskValuesSchema.transform(({ dueDate, dueTime, ...values }) => ({
    ...values,
    ...toDueFields({ dueDate, dueTime }, timeZone),
    recurrenceInterval: values.recurrence === 'weekly' ? Number(values.recurrenceInterval) : 1,
    recurrenceEndDate: values.recurrence === 'none' ? null : values.recurrenceEndDate,
  }));
}

/** Returns the initial values of Task Edit. `task` is partial for a new task. */
export function toTaskFormValues(task, timeZone) {
  return {
    title: task.title ?? '',
    category: task.category ?? 'care',
    horseIds: task.horseIds ?? [],
    assigneeId: task.assigneeId ?? null,
    dueDate: getDueDate(task, timeZone),
    dueTime: getDueTime(task, timeZone),
    recurrence: task.recurrence ?? 'none',
    recurrenceInterval: String(task.recurrenceInterval ?? 1),
    recurrenceEndDate: task.recurrenceEndDate ?? null,
    notes: task.notes ?? '',
  };
}

export const trainingLogFormSchema = z.object({
  title: makeRequiredTextInput(MAX_TITLE_LENGTH, 'Say what you did.'),
  notes: notesInputSchema,
});
