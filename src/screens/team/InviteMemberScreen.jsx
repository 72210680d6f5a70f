import { OnlineFormScreen } from '../../components/sync/OnlineFormScreen';
import { EmailField, FormCard } from '../../components/ui';
import { invitationFormSchema } from '../../domain/team/formSchema';
import { INVITATION_LIFETIME_DAYS } from '../../domain/team/invitations';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { AccessFields } from './AccessFields';
import { useInviteMember } from './useInviteMember';

export function InviteMemberScreen({ navigation }) {
  const sendInvitation = useInviteMember();
  const form = useSchemaForm(invitationFormSchema, { email: '', role: 'member', sharedHorseIds: [] });

  async function handleSubmit(fields) {
    await sendInvitation(fields);
    navigation.goBack();
  }

  return (
    <OnlineFormScreen
      title="Invite someone"
      submitTitle="Send invitation"
      form={form}
      onSubmit={handleSubmit}
    >
      <FormCard>
        <EmailField
          autoComplete="off"
          hint={`They join by signing in with this address within ${INVITATION_LIFETIME_DAYS} days.`}
        />
      </FormCard>
      <AccessFields />
    </OnlineFormScreen>
  );
}
