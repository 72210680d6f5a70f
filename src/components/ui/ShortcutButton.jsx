import { View } from 'react-native';
import { createStyles } from '../../theme/theme';
import { CountBadge } from './Badge';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A large round button with its title below. Several share a `Row`. */
export function ShortcutButton({ title, icon, badgeCount, isDisabled, onPress }) {
  const styles = useStyles();
  const label = badgeCount > 0 ? `${title}, ${badgeCount} new` : title;
  return (
    <Touchable label={label} isDisabled={isDisabled} onPress={onPress} style={styles.button}>
      <View style={styles.circle}>
        <Icon name={icon} size={28} color="primary" />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <Text variant="badge" align="center" maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  button: { width: '25%', maxWidth: 110, alignItems: 'center', gap: spacing.sm },
  circle: {
    width: 62,
    height: 62,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  badge: { position: 'absolute', top: -2, right: -2 },
}));
