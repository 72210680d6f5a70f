import { useDispatch, useSelector } from 'react-redux';
import { Button, CardList, Column, ConfirmButton, EmptyState, ValueRow } from '../../components/ui';
import { describeExpiry } from '../../domain/team/invitations';
import { ROLE_LABELS } from '../../domain/team/roles';
import { formatCount } from '../../domain/text/format';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useClock } from '../../hooks/useClock';
import { acceptInvitation, declineInvitation } from '../../store/invitations/thunks';
import { selectIsOnline } from '../../store/session/selectors';

export function InvitationCard({ invitation }) {
  const { stableId, stableName, inviterName, role, sharedHorseCount } = invitation;
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const expiry = useClock((now) => describeExpiry(invitation, now));
  const [runAccept, isAccepting] = useAsyncAction(() => dispatch(acceptInvitation(stableId)));

  return (
    <Column gap="md">
      <CardList>
        <EmptyState
          isInline
          title={`Join ${stableName}`}
          message={`${inviterName} has invited you to the team. The invitation ${expiry}.`}
        />
        <ValueRow label="Your role" value={ROLE_LABELS[role]} />
        <ValueRow
          label="You’ll see"
          value={
            role === 'limited'
              ? `${formatCount(sharedHorseCount, 'horse')} and your tasks`
              : 'Every horse, task and feed'
          }
        />
      </CardList>
      <Button title="Accept" isLoading={isAccepting} isDisabled={!isOnline} onPress={runAccept} />
      <ConfirmButton
        title="Decline"
        variant="secondary"
        isDisabled={!isOnline || isAccepting}
        dialog={{
          title: `Decline ${stableName}?`,
          message: `To join later, you’ll need a new invitation from ${inviterName}.`,
          confirmTitle: 'Decline invitation',
          isDestructive: true,
        }}
        onConfirm={() => dispatch(declineInvitation(stableId))}
      />
    </Column>
  );
}
