import { FormProvider } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { Button, Chip, ChipRow, Notice, Sheet, TextField } from '../../../components/ui';
import { trainingLogFormSchema } from '../../../domain/tasks/formSchema';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useToast } from '../../../hooks/useToast';
import { logTraining } from '../../../store/tasks/thunks';

const SUGGESTED_TITLES = ['Flatwork', 'Jumping', 'Hack', 'Lunge', 'Polework', 'Groundwork'];

/** Closing the sheet keeps what was typed, for when it is opened again. */
export function LogTrainingSheet({ horse, isVisible, onClose }) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const form = useSchemaForm(trainingLogFormSchema, { title: '', notes: '' });
  const submitForm = useFormSubmit(form, (fields) => {
    dispatch(logTraining({ ...fields, horseId: horse.id }));
    form.reset();
    onClose();
    showToast({ message: 'Training logged' });
  });

  return (
    <FormProvider {...form}>
      <Sheet
        isVisible={isVisible}
        title="Log training"
        footer={<Button title="Save" onPress={submitForm} />}
        onClose={onClose}
      >
        {horse.breedingOnly && (
          <Notice tone="breeding" message={`${horse.name} is marked as breeding only.`} />
        )}
        <TextField name="title" label="Work" placeholder="Flatwork, 40 min" />
        <ChipRow>
          {SUGGESTED_TITLES.map((title) => (
            <Chip
              key={title}
              title={title}
              onPress={() => form.setValue('title', title, { shouldValidate: true })}
            />
          ))}
        </ChipRow>
        <TextField name="notes" label="How did it go?" multiline />
      </Sheet>
    </FormProvider>
  );
}
