import { useSelector } from 'react-redux';
import { OfflineNotice } from '../../components/sync/OfflineNotice';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  Button,
  EmptyState,
  GroupedList,
  NavigationBar,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScreenSkeleton,
} from '../../components/ui';
import { formatCount, joinDetails } from '../../domain/text/format';
import { selectIsOnline, selectIsOwner } from '../../store/session/selectors';
import { selectActiveMembers, selectSentInvitations } from '../../store/team/selectors';
import { InvitationRow } from './InvitationRow';
import { MemberRow } from './MemberRow';

const renderMember = (member) => <MemberRow member={member} />;
// The key resets the row's state when the list reuses it.
const renderInvitation = (invitation) => <InvitationRow key={invitation.id} invitation={invitation} />;

function buildSections(members, invitations) {
  const filterByRole = (role) => members.filter((member) => member.role === role);
  return [
    {
      title: 'At the stable',
      items: [...filterByRole('owner'), ...filterByRole('member')],
      renderItem: renderMember,
    },
    { title: 'Vets and service providers', items: filterByRole('limited'), renderItem: renderMember },
    { title: 'Invited', items: invitations, renderItem: renderInvitation },
  ];
}

export function TeamScreen({ navigation }) {
  const members = useSelector(selectActiveMembers);
  const invitations = useSelector(selectSentInvitations);
  const isOwner = useSelector(selectIsOwner);
  const isOnline = useSelector(selectIsOnline);

  const subtitle = joinDetails([
    members.length > 0 && formatCount(members.length, 'person', 'people'),
    invitations.length > 0 && `${invitations.length} invited`,
  ]);
  const emptyState = members.length === 1 && invitations.length === 0 && (
    <EmptyState
      isInline
      title="Bring in your team"
      message="Invite riders and stable hands, and share single horses with your vet or farrier."
    />
  );
  const footer = isOwner && (
    <ScreenFooter>
      <OfflineNotice action="Inviting" />
      <Button
        title="Invite someone"
        icon="account-plus-outline"
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('InviteMember')}
      />
    </ScreenFooter>
  );

  return (
    <Screen footer={footer}>
      <NavigationBar />
      <ScreenHeader title="Team" subtitle={subtitle} />
      <SyncBanner />
      {members.length > 0 ? (
        <GroupedList sections={buildSections(members, invitations)} ListFooterComponent={emptyState} />
      ) : (
        <ScreenSkeleton imageSize={40} />
      )}
    </Screen>
  );
}
