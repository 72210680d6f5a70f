import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { OfflineNotice } from '../../components/sync/OfflineNotice';
import {
  Button,
  EmptyState,
  NavigationBar,
  Screen,
  ScreenScrollView,
  WaveBackground,
} from '../../components/ui';
import {
  selectHasUnseenInvitation,
  selectNeedsVerification,
  selectReceivedInvitations,
} from '../../store/invitations/selectors';
import { markInvitationsSeen } from '../../store/slices/inbox';
import { InvitationCard } from './InvitationCard';
import { VerificationCard } from './VerificationCard';

export function AcceptInviteScreen({ navigation }) {
  const dispatch = useDispatch();
  const invitations = useSelector(selectReceivedInvitations);
  const needsVerification = useSelector(selectNeedsVerification);
  const hasUnseenInvitation = useSelector(selectHasUnseenInvitation);

  useEffect(() => {
    if (hasUnseenInvitation) {
      dispatch(markInvitationsSeen());
    }
  }, [dispatch, hasUnseenInvitation]);

  return (
    <Screen background={<WaveBackground />}>
      <NavigationBar title={invitations.length > 1 ? 'Your invitations' : 'Your invitation'} />
      <ScreenScrollView>
        <OfflineNotice action="Answering" />
        {needsVerification && <VerificationCard />}
        {invitations.map((invitation) => (
          <InvitationCard key={invitation.stableId} invitation={invitation} />
        ))}
        {!needsVerification && invitations.length === 0 && (
          <EmptyState
            isInline
            title="No invitations waiting"
            message="When a stable invites you, it shows here."
          >
            <Button title="Done" variant="tonal" onPress={() => navigation.goBack()} />
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
