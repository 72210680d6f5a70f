import { FormProvider } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { Button, EmailField, FormError, Notice, PasswordField, Row } from '../../components/ui';
import { signInFormSchema } from '../../domain/accounts/formSchema';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { selectExpiredEmail } from '../../store/session/selectors';
import { signIn } from '../../store/session/thunks';
import { AuthLayout } from './AuthLayout';
import { SocialSignInButtons } from './SocialSignInButtons';

export function SignInScreen({ navigation }) {
  const dispatch = useDispatch();
  const expiredEmail = useSelector(selectExpiredEmail);
  const form = useSchemaForm(signInFormSchema, { email: expiredEmail ?? '', password: '' });
  const submitForm = useFormSubmit(form, (credentials) => dispatch(signIn(credentials)));

  return (
    <FormProvider {...form}>
      <AuthLayout title="Sign in">
        {expiredEmail && (
          <Notice
            tone="accent"
            message="Your sign-in has expired. Any unsent changes are safe, and will send once you sign in."
          />
        )}
        <EmailField
          autoComplete="email"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField autoComplete="current-password" returnKeyType="go" onSubmitEditing={submitForm} />
        <FormError />
        <Button title="Sign in" isLoading={form.formState.isSubmitting} onPress={submitForm} />
        <SocialSignInButtons />
        <Row justify="space-between" isWrapping>
          <Button
            title="Forgot password?"
            variant="plain"
            isCompact
            onPress={() => navigation.navigate('PasswordReset', { email: form.getValues('email') })}
          />
          <Button
            title="Create an account"
            variant="plain"
            isCompact
            onPress={() => navigation.navigate('SignUp')}
          />
        </Row>
      </AuthLayout>
    </FormProvider>
  );
}
