import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { CATEGORY_STYLES } from '../../../components/tasks/categoryStyles';
import { ChipField, DeleteButton, FormCard, FormScreen, TextField } from '../../../components/ui';
import { toOptions } from '../../../domain/forms/inputSchemas';
import { getDueDate, toDueFields } from '../../../domain/tasks/dueDates';
import { createTaskFormSchema, toTaskFormValues } from '../../../domain/tasks/formSchema';
import { isOpenTask, TASK_CATEGORY_LABELS } from '../../../domain/tasks/schema';
import { formatRelativeDate } from '../../../domain/time/format';
import { useCalendar } from '../../../hooks/useClock';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useToast } from '../../../hooks/useToast';
import { createTask, deleteTask, updateTask } from '../../../store/tasks/thunks';
import { AssigneeField } from './AssigneeField';
import { ScheduleFields } from './ScheduleFields';
import { TaskHorsesField } from './TaskHorsesField';

const CATEGORY_OPTIONS = toOptions(TASK_CATEGORY_LABELS).map((option) => ({
  ...option,
  icon: CATEGORY_STYLES[option.value].icon,
}));

function describeDeletion(task) {
  const isSeriesEnded = task.recurrence !== 'none' && isOpenTask(task);
  return `“${task.title}” will be removed for everyone${isSeriesEnded ? ' and will stop repeating' : ''}.`;
}

export function TaskForm({ task, initialFields }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { today, timeZone } = useCalendar();
  const schema = useMemo(() => createTaskFormSchema(timeZone), [timeZone]);
  const { form, baseRecord } = useRecordForm({
    record: task,
    schema,
    toFormValues: (fields) => toTaskFormValues(fields, timeZone),
    initialFields: { ...toDueFields({ dueDate: today }, timeZone), ...initialFields },
  });

  function handleSubmit(fields) {
    dispatch(baseRecord ? updateTask({ baseRecord, fields }) : createTask(fields));
    const dueDate = getDueDate(fields, timeZone);
    if (dueDate !== null && dueDate > today) {
      showToast({ message: `Saved. Due: ${formatRelativeDate(dueDate, today)}` });
    }
    navigation.goBack();
  }

  return (
    <FormScreen title={baseRecord ? 'Edit task' : 'New task'} form={form} onSubmit={handleSubmit}>
      <FormCard>
        <TextField name="title" label="Title" placeholder="What needs doing?" />
        <ChipField name="category" label="Category" options={CATEGORY_OPTIONS} />
        <TaskHorsesField baseRecord={baseRecord} />
        <AssigneeField />
      </FormCard>
      <ScheduleFields today={today} />
      <FormCard>
        <TextField name="notes" label="Notes" multiline />
      </FormCard>
      {baseRecord && (
        <DeleteButton
          title="Delete task"
          question="Delete this task?"
          message={describeDeletion(baseRecord)}
          onDelete={() => dispatch(deleteTask(baseRecord))}
        />
      )}
    </FormScreen>
  );
}
