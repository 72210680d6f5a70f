import { FormProvider } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { SignOutButton } from '../../components/accounts/SignOutButton';
import { StableFields } from '../../components/stables/StableFields';
import { useStableForm } from '../../components/stables/useStableForm';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { InvitationNotice } from '../../components/team/InvitationNotice';
import { useInvitationCheck } from '../../components/team/useInvitationCheck';
import { Button, Card, Column, FormError, Row, Text } from '../../components/ui';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { selectUser } from '../../store/session/selectors';
import { createStable } from '../../store/stables/thunks';
import { AuthLayout } from './AuthLayout';

function InvitationCheckCard() {
  const { email } = useSelector(selectUser);
  const [checkInvitations, isChecking] = useInvitationCheck();
  return (
    <Card>
      <Row gap="md">
        <Column isFlexible>
          <Text variant="bodyStrong">Waiting for an invitation?</Text>
        </Column>
        <Button title="Refresh" variant="tonal" isCompact isLoading={isChecking} onPress={checkInvitations} />
      </Row>
      <Text variant="caption" color="textMuted">
        Ask your manager to invite <Text variant="captionStrong">{email}</Text>
      </Text>
    </Card>
  );
}

export function CreateStableScreen({ navigation }) {
  const dispatch = useDispatch();
  const form = useStableForm();
  const submitForm = useFormSubmit(form, (fields) => dispatch(createStable(fields)));

  return (
    <FormProvider {...form}>
      <AuthLayout title="Create your stable" isCompact>
        <SyncBanner isInline />
        <InvitationNotice />
        <InvitationCheckCard />
        <StableFields />
        <FormError />
        <Button title="Create stable" isLoading={form.formState.isSubmitting} onPress={submitForm} />
        <Row justify="space-between" isWrapping>
          <Button
            title="Settings"
            icon="cog-outline"
            variant="plain"
            isCompact
            onPress={() => navigation.navigate('Settings')}
          />
          <SignOutButton variant="plain" isCompact />
        </Row>
      </AuthLayout>
    </FormProvider>
  );
}
