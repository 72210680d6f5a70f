import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ActionRow, ActionSheet, Button, ConfirmDialog, IconTile } from '../../components/ui';
import { describeExpiry, INVITATION_LIFETIME_DAYS } from '../../domain/team/invitations';
import { ROLE_LABELS } from '../../domain/team/roles';
import { joinDetails } from '../../domain/text/format';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useClock } from '../../hooks/useClock';
import { selectIsOnline } from '../../store/session/selectors';
import { revokeInvitation } from '../../store/team/thunks';
import { useInviteMember } from './useInviteMember';

export function InvitationRow({ invitation }) {
  const { inviteEmail: email, role, sharedHorseIds, hasMailFailed } = invitation;
  const dispatch = useDispatch();
  const sendInvitation = useInviteMember();
  const isOnline = useSelector(selectIsOnline);
  const expiry = useClock((now) => describeExpiry(invitation, now));
  const [openModal, setOpenModal] = useState(null);
  const [runResend, isResending] = useAsyncAction(() => sendInvitation({ email, role, sharedHorseIds }));
  const [runRevoke, isRevoking] = useAsyncAction(() => dispatch(revokeInvitation(email)));
  const isDisabled = !isOnline || isRevoking;

  const actions = [
    {
      title: 'Resend invitation',
      subtitle: `Gives ${email} another ${INVITATION_LIFETIME_DAYS} days`,
      icon: 'email-sync-outline',
      isDisabled,
      onPress: runResend,
    },
    {
      title: 'Revoke invitation',
      icon: 'email-remove-outline',
      isDestructive: true,
      isDisabled,
      onPress: () => setOpenModal('revoke'),
    },
  ];

  return (
    <>
      <ActionRow
        title={email}
        titleLineCount={1}
        subtitle={joinDetails([ROLE_LABELS[role], hasMailFailed && 'email not sent', expiry])}
        leading={
          hasMailFailed ? (
            <IconTile icon="email-alert-outline" tone="danger" />
          ) : (
            <IconTile icon="email-outline" tone="accent" />
          )
        }
        onPress={() => setOpenModal('menu')}
      >
        <Button
          title="Resend"
          label={`Resend to ${email}`}
          variant="secondary"
          isCompact
          isLoading={isResending}
          isDisabled={isDisabled}
          onPress={runResend}
        />
      </ActionRow>
      <ActionSheet
        isVisible={openModal === 'menu'}
        title="Invitation"
        actions={actions}
        onClose={() => setOpenModal(null)}
      />
      <ConfirmDialog
        isVisible={openModal === 'revoke'}
        title="Revoke this invitation?"
        message={`${email} will no longer be able to join.`}
        confirmTitle="Revoke"
        isDestructive
        onConfirm={runRevoke}
        onClose={() => setOpenModal(null)}
      />
    </>
  );
}
