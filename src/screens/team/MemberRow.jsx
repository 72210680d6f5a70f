import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { RoleBadge } from '../../components/team/RoleBadge';
import { Avatar, ListRow } from '../../components/ui';
import { isOwner, isStaff, ROLE_LABELS } from '../../domain/team/roles';
import { formatCount, joinDetails } from '../../domain/text/format';
import { useToday } from '../../hooks/useClock';
import { selectIsOwner, selectIsStaff, selectStable, selectUserId } from '../../store/session/selectors';
import { selectTaskProgressByAssignee } from '../../store/tasks/selectors';
import { selectSharedHorsesText } from '../../store/team/selectors';

/** A limited member has neither the tasks nor the horses of other people, so those lines are omitted. */
function selectMemberSubtitle(state, member, today) {
  if (isOwner(member)) {
    return `Manages ${selectStable(state)?.name}`;
  }
  if (!selectIsStaff(state) && member.id !== selectUserId(state)) {
    return null;
  }
  if (!isStaff(member)) {
    return `Sees ${selectSharedHorsesText(state, member.sharedHorseIds)}`;
  }
  const progress = selectTaskProgressByAssignee(state, today).get(member.id);
  return progress
    ? `${progress.doneCount} of ${formatCount(progress.totalCount, 'task')} done today`
    : 'No tasks today';
}

export const MemberRow = memo(function MemberRow({ member }) {
  const navigation = useNavigation();
  const today = useToday();
  const subtitle = useSelector((state) => selectMemberSubtitle(state, member, today));
  const isSelf = useSelector(selectUserId) === member.id;
  const canManage = useSelector(selectIsOwner) && !isSelf;

  return (
    <ListRow
      title={isSelf ? `${member.displayName} (you)` : member.displayName}
      label={member.displayName}
      accessibilityHint={joinDetails([ROLE_LABELS[member.role], subtitle])}
      subtitle={subtitle}
      leading={<Avatar name={member.displayName} />}
      trailing={<RoleBadge role={member.role} />}
      onPress={canManage ? () => navigation.navigate('MemberDetail', { userId: member.id }) : undefined}
    />
  );
});
