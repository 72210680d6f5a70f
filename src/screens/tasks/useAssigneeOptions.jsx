import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { Avatar, IconTile } from '../../components/ui';
import { selectUserId } from '../../store/session/selectors';
import { selectActiveMembers } from '../../store/team/selectors';

const AVATAR_SIZE = 34;

/** Returns "Unassigned", with `unassignedValue`, then the user and the other members, as select options. */
export function useAssigneeOptions(unassignedValue = null) {
  const members = useSelector(selectActiveMembers);
  const userId = useSelector(selectUserId);
  return useMemo(() => {
    const memberOptions = members.map(({ id, displayName, role }) => ({
      value: id,
      label: id === userId ? `${displayName} (you)` : displayName,
      description: role === 'limited' ? 'Sees only the tasks assigned to them' : undefined,
      leading: <Avatar name={displayName} size={AVATAR_SIZE} />,
    }));
    return [
      {
        value: unassignedValue,
        label: 'Unassigned',
        leading: <IconTile icon="account-outline" tone="neutral" size={AVATAR_SIZE} isRound />,
      },
      ...memberOptions.filter(({ value }) => value === userId),
      ...memberOptions.filter(({ value }) => value !== userId),
    ];
  }, [members, unassignedValue, userId]);
}
