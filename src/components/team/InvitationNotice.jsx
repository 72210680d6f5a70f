import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { joinNames } from '../../domain/text/format';
import { selectNeedsVerification, selectReceivedInvitations } from '../../store/invitations/selectors';
import { Notice } from '../ui';

/** Leads to Accept Invite. Renders nothing unless an invitation is waiting. */
export function InvitationNotice() {
  const navigation = useNavigation();
  const needsVerification = useSelector(selectNeedsVerification);
  const stableNames = useSelector(selectReceivedInvitations).map(({ stableName }) => stableName);

  if (!needsVerification && stableNames.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="accent"
      icon="email-outline"
      message={
        needsVerification ? 'You have an invitation waiting' : `You’re invited to ${joinNames(stableNames)}`
      }
      onPress={() => navigation.navigate('AcceptInvite')}
    />
  );
}
