import { View } from 'react-native';
import { createStyles, useTheme } from '../../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

/** `tone` is "primary", "accent", "info", "breeding", "danger" or "neutral". */
export function Badge({ label, tone = 'neutral', icon }) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].background }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="badge" color={tone} numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** Renders nothing unless `count` is positive. */
export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.count, style]}>
      <Text variant="badge" color="onPrimary" maxFontSizeMultiplier={1.2}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
  count: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
}));
