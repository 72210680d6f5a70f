import { useWatch } from 'react-hook-form';
import { DateField, FormCard, SegmentedField, TextField, TimeField } from '../../../components/ui';
import { toOptions } from '../../../domain/forms/inputSchemas';
import { RECURRENCE_LABELS } from '../../../domain/tasks/schema';

export function ScheduleFields({ today }) {
  const [dueDate, recurrence] = useWatch({ name: ['dueDate', 'recurrence'] });
  return (
    <FormCard title="When">
      <DateField name="dueDate" label="Due date" placeholder="No date" initialValue={today} isOptional />
      {dueDate !== null && <TimeField name="dueTime" label="Time" placeholder="Any time" isOptional />}
      <SegmentedField name="recurrence" label="Repeat" options={toOptions(RECURRENCE_LABELS)} />
      {recurrence === 'weekly' && (
        <TextField
          name="recurrenceInterval"
          label="Weeks between repeats"
          hint="For example 6 for the farrier, or 26 for a vaccination."
          keyboardType="number-pad"
        />
      )}
      {recurrence !== 'none' && (
        <DateField
          name="recurrenceEndDate"
          label="Last day"
          placeholder="Keeps repeating"
          initialValue={dueDate ?? today}
          isOptional
        />
      )}
    </FormCard>
  );
}
