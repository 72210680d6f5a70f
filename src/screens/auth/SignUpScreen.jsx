import { FormProvider } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { Button, EmailField, FormError, PasswordField, TextField } from '../../components/ui';
import { signUpFormSchema } from '../../domain/accounts/formSchema';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { signUp } from '../../store/session/thunks';
import { AuthLayout } from './AuthLayout';
import { SocialSignInButtons } from './SocialSignInButtons';

export function SignUpScreen({ navigation }) {
  const dispatch = useDispatch();
  const form = useSchemaForm(signUpFormSchema, { displayName: '', email: '', password: '' });
  const submitForm = useFormSubmit(form, (account) => dispatch(signUp(account)));

  return (
    <FormProvider {...form}>
      <AuthLayout title="Create an account" isCompact>
        <TextField
          name="displayName"
          label="Your name"
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <EmailField
          autoComplete="email"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          autoComplete="new-password"
          hint="At least 8 characters."
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        <FormError />
        <Button title="Sign up" isLoading={form.formState.isSubmitting} onPress={submitForm} />
        <SocialSignInButtons />
        <Button
          title="I already have an account"
          variant="plain"
          isCompact
          onPress={() => navigation.goBack()}
        />
      </AuthLayout>
    </FormProvider>
  );
}
