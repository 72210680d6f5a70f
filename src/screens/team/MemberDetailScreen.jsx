import { useDispatch, useSelector } from 'react-redux';
import { LinkedHorses } from '../../components/horses/LinkedHorses';
import { OfflineNotice } from '../../components/sync/OfflineNotice';
import { RoleBadge } from '../../components/team/RoleBadge';
import {
  CardList,
  ConfirmButton,
  IconTile,
  ListRow,
  NavigationBar,
  Notice,
  PersonHeader,
  Screen,
  ScreenScrollView,
  Section,
  WaveBackground,
} from '../../components/ui';
import { isStaff, ROLE_DESCRIPTIONS } from '../../domain/team/roles';
import { useToast } from '../../hooks/useToast';
import { selectIsOnline, selectStable } from '../../store/session/selectors';
import { selectMember } from '../../store/team/selectors';
import { removeMember, transferOwnership } from '../../store/team/thunks';

export function MemberDetailScreen({ navigation, route }) {
  const { userId } = route.params;
  const dispatch = useDispatch();
  const showToast = useToast();
  const member = useSelector((state) => selectMember(state, userId));
  const stable = useSelector(selectStable);
  const isOnline = useSelector(selectIsOnline);
  const { displayName } = member;
  const isActive = member.status === 'active';
  const isDisabled = !isOnline || !isActive;
  const editTitle = isStaff(member) ? 'Change role' : 'Change role or horses';

  async function removeFromTeam() {
    await dispatch(removeMember(userId));
    navigation.goBack();
    showToast({ message: `${displayName} has been removed.` });
  }

  return (
    <Screen background={<WaveBackground />}>
      <NavigationBar />
      <ScreenScrollView>
        <PersonHeader name={displayName}>{isActive && <RoleBadge role={member.role} />}</PersonHeader>
        {!isActive && <Notice message={`${displayName} is no longer in the team.`} />}
        <OfflineNotice action="Changing the team" />
        <Section title="Access">
          <CardList>
            <ListRow
              title={editTitle}
              label={editTitle}
              subtitle={ROLE_DESCRIPTIONS[member.role]}
              leading={<IconTile icon="shield-account-outline" />}
              isDisabled={isDisabled}
              onPress={() => navigation.navigate('MemberEdit', { userId })}
            />
          </CardList>
        </Section>
        <LinkedHorses title="Shared horses" horseIds={member.sharedHorseIds} />
        <Section title="Membership">
          <ConfirmButton
            title="Transfer ownership"
            icon="key-outline"
            variant="secondary"
            isDisabled={isDisabled}
            dialog={{
              title: `Make ${displayName} the owner?`,
              message: `They’ll manage ${stable.name}, with its team, sales and contacts. You’ll become a member, and only they can hand it back.`,
              confirmTitle: 'Transfer',
              isDestructive: true,
            }}
            onConfirm={() => dispatch(transferOwnership(userId))}
          />
          <ConfirmButton
            title="Remove from team"
            icon="account-remove-outline"
            variant="danger"
            isDisabled={isDisabled}
            dialog={{
              title: `Remove ${displayName}?`,
              message: `They’ll lose access to ${stable.name}, and their open tasks will become unassigned. Their notes and messages stay.`,
              confirmTitle: 'Remove',
              isDestructive: true,
            }}
            onConfirm={removeFromTeam}
          />
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
