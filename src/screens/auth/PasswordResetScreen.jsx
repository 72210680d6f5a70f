import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button, EmailField, FormError, Notice } from '../../components/ui';
import { passwordResetFormSchema } from '../../domain/accounts/formSchema';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { AuthLayout } from './AuthLayout';

export function PasswordResetScreen({ navigation, route }) {
  const { auth } = useServices();
  const [recipientEmail, setRecipientEmail] = useState(null);
  const form = useSchemaForm(passwordResetFormSchema, { email: route.params.email });
  const submitForm = useFormSubmit(form, async ({ email }) => {
    await auth.sendPasswordReset(email);
    setRecipientEmail(email);
  });

  return (
    <FormProvider {...form}>
      <AuthLayout title="Reset your password" message="We’ll email you a link to choose a new one.">
        <EmailField autoComplete="email" returnKeyType="send" onSubmitEditing={submitForm} />
        <FormError />
        {recipientEmail && (
          <Notice
            tone="primary"
            icon="email-check-outline"
            message={`If ${recipientEmail} has an account, the link is on its way.`}
          />
        )}
        <Button title="Send reset link" isLoading={form.formState.isSubmitting} onPress={submitForm} />
        <Button title="Back to sign in" variant="plain" isCompact onPress={() => navigation.goBack()} />
      </AuthLayout>
    </FormProvider>
  );
}
