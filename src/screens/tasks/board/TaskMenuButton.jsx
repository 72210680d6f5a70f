import { View } from 'react-native';
import { Avatar, Icon, Touchable } from '../../../components/ui';
import { createStyles } from '../../../theme/theme';

const AVATAR_SIZE = 28;

/** The assignee's avatar, which opens the task's menu if the user `canMove` it. */
export function TaskMenuButton({ task, assigneeName, canMove, onPress }) {
  const styles = useStyles();
  const avatar = assigneeName ? (
    <Avatar name={assigneeName} size={AVATAR_SIZE} />
  ) : (
    <View style={styles.emptyAvatar}>
      <Icon name="account-outline" size={16} color="textMuted" />
    </View>
  );
  if (!canMove) {
    return <View style={styles.menu}>{avatar}</View>;
  }
  return (
    <Touchable
      label={`Move ${task.title}`}
      accessibilityHint={assigneeName ? `Assigned to ${assigneeName}` : 'Unassigned'}
      onPress={onPress}
      style={styles.menu}
    >
      {avatar}
      <Icon name="dots-vertical" size={18} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  menu: {
    width: 58,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
  },
  emptyAvatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
  },
}));
