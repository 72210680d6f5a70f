import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { OnlineFormScreen } from '../../components/sync/OnlineFormScreen';
import {
  Button,
  EmptyState,
  FormCard,
  NavigationBar,
  Notice,
  PasswordField,
  Screen,
} from '../../components/ui';
import { passwordFormSchema } from '../../domain/accounts/formSchema';
import { PROVIDER_LABELS } from '../../domain/accounts/providers';
import { joinNames } from '../../domain/text/format';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { deleteAccount } from '../../store/accounts/thunks';
import { selectIsOwner, selectUser } from '../../store/session/selectors';
import { requestSocialCredentials } from '../../store/session/thunks';
import { selectOwnedStables } from '../../store/stables/selectors';

/** `getCredentials(fields)` resolves to the credentials with which the user signs in again. */
function DeletionForm({ form, getCredentials, children }) {
  const dispatch = useDispatch();
  const showToast = useToast();

  async function handleSubmit(fields) {
    await dispatch(deleteAccount(await getCredentials(fields)));
    showToast({ message: 'Your account has been deleted.' });
  }

  return (
    <OnlineFormScreen
      title="Delete account"
      submitTitle="Delete my account"
      submitVariant="danger"
      form={form}
      onSubmit={handleSubmit}
    >
      <EmptyState
        isInline
        icon="account-remove-outline"
        tone="danger"
        title="This can’t be undone"
        message="Your sign-in, name and email address are deleted, and you leave every stable. Your notes and messages stay with the team, signed “Former member”."
      />
      {children}
    </OnlineFormScreen>
  );
}

function PasswordDeletionForm({ email }) {
  const form = useSchemaForm(passwordFormSchema, { password: '' });
  return (
    <DeletionForm form={form} getCredentials={({ password }) => ({ email, password })}>
      <FormCard>
        <PasswordField autoComplete="current-password" hint={`Enter the password for ${email} to confirm.`} />
      </FormCard>
    </DeletionForm>
  );
}

function SocialDeletionForm({ providerId }) {
  const dispatch = useDispatch();
  const form = useForm();
  return (
    <DeletionForm form={form} getCredentials={() => dispatch(requestSocialCredentials(providerId))}>
      <Notice message={`You’ll sign in with ${PROVIDER_LABELS[providerId]} once more to confirm.`} />
    </DeletionForm>
  );
}

export function DeleteAccountScreen({ navigation }) {
  const user = useSelector(selectUser);
  const ownedStables = useSelector(selectOwnedStables);
  const isOwner = useSelector(selectIsOwner);
  const { socialSignIn } = useServices();

  if (ownedStables.length > 0) {
    return (
      <Screen>
        <NavigationBar title="Delete account" />
        <EmptyState
          icon="barn"
          tone="accent"
          title="A stable needs an owner"
          message={`Before you delete your account, transfer or delete ${joinNames(ownedStables.map(({ name }) => name))}.`}
        >
          {isOwner && <Button title="Choose a new owner" onPress={() => navigation.replace('Team')} />}
          {isOwner && (
            <Button
              title="Delete this stable"
              variant="danger"
              onPress={() => navigation.replace('DeleteStable')}
            />
          )}
          {!isOwner && (
            <Button title="Switch stable in Settings" variant="tonal" onPress={() => navigation.goBack()} />
          )}
        </EmptyState>
      </Screen>
    );
  }
  const providerId = socialSignIn.providerIds.find((id) => user.providerIds.includes(id));
  return providerId ? (
    <SocialDeletionForm providerId={providerId} />
  ) : (
    <PasswordDeletionForm email={user.email} />
  );
}
