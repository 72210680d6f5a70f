import { isOwner } from '../../domain/team/roles';
import { InviteMemberScreen } from '../../screens/team/InviteMemberScreen';
import { MemberDetailScreen } from '../../screens/team/MemberDetailScreen';
import { MemberEditScreen } from '../../screens/team/MemberEditScreen';
import { TeamScreen } from '../../screens/team/TeamScreen';

export const TEAM_ROUTES = [
  { name: 'Team', component: TeamScreen },
  { name: 'InviteMember', component: InviteMemberScreen, isModal: true, isAllowed: isOwner },
  { name: 'MemberDetail', component: MemberDetailScreen, isAllowed: isOwner },
  { name: 'MemberEdit', component: MemberEditScreen, isModal: true, isAllowed: isOwner },
];
