import { getCalendars } from 'expo-localization';
import { FormProvider } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { SignOutButton } from '../../components/accounts/SignOutButton';
import { StableFields } from '../../components/stables/StableFields';
import { Button, FormError } from '../../components/ui';
import { stableFormSchema } from '../../domain/stables/formSchema';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { createStable } from '../../store/stables/thunks';
import { AuthLayout } from './AuthLayout';

export function CreateStableScreen() {
  const dispatch = useDispatch();
  const form = useSchemaForm(stableFormSchema, { name: '', timeZone: getCalendars()[0].timeZone });
  const submitForm = useFormSubmit(form, (fields) => dispatch(createStable(fields)));

  return (
    <FormProvider {...form}>
      <AuthLayout title="Create your stable">
        <StableFields />
        <FormError />
        <Button title="Create stable" isLoading={form.formState.isSubmitting} onPress={submitForm} />
        <SignOutButton variant="plain" />
      </AuthLayout>
    </FormProvider>
  );
}
