import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { DateField, FormCard, SegmentedField, SwitchField, TextField } from '../../../components/ui';
import { toOptions } from '../../../domain/forms/inputSchemas';
import { SEX_LABELS } from '../../../domain/horses/schema';

export function BasicFields({ today }) {
  const { setValue } = useFormContext();
  const [sex, dateOfBirth] = useWatch({ name: ['sex', 'dateOfBirth'] });

  // A date hides the year field, whose text must then not fail validation.
  useEffect(() => {
    if (dateOfBirth) {
      setValue('birthYear', '');
    }
  }, [dateOfBirth, setValue]);

  return (
    <FormCard>
      <TextField name="name" label="Name" autoCapitalize="words" autoCorrect={false} />
      <SegmentedField name="sex" label="Sex" isLabelHidden options={toOptions(SEX_LABELS)} />
      {sex === 'mare' && (
        <SwitchField name="breedingOnly" label="Breeding only" description="Not suggested for training" />
      )}
      <DateField name="dateOfBirth" label="Date of birth" initialValue={today} isOptional />
      {!dateOfBirth && (
        <TextField
          name="birthYear"
          label="Year of birth"
          hint="If you don’t know the date."
          keyboardType="number-pad"
        />
      )}
    </FormCard>
  );
}
