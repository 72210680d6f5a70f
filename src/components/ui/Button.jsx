import { ActivityIndicator } from 'react-native';
import { createStyles, useTheme } from '../../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const COLOR_BY_VARIANT = {
  primary: 'onPrimary',
  secondary: 'text',
  tonal: 'primary',
  plain: 'primary',
  danger: 'danger',
  disabled: 'textMuted',
};

/**
 * `variant` is "primary", "secondary", "tonal", "plain" or "danger". `isCompact` makes a pill for rows, and
 * `isFlexible` takes a share of the remaining width of a `Row`.
 */
export function Button({
  title,
  icon,
  variant = 'primary',
  isCompact,
  isFlexible,
  isLoading,
  isDisabled,
  label = title,
  style,
  onPress,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  // The title of a disabled primary button can give the reason, so it keeps its contrast.
  const appearance = isDisabled && variant === 'primary' ? 'disabled' : variant;
  const color = COLOR_BY_VARIANT[appearance];
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        styles[appearance],
        style,
      ]}
    >
      {isLoading && <ActivityIndicator size="small" color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <Text variant={isCompact ? 'label' : 'button'} color={color} align="center" style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, borderRadius: radii.full },
  flexible: { flexGrow: 1 },
  title: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  tonal: { backgroundColor: colors.primaryMuted },
  plain: { paddingHorizontal: 0 },
  danger: { backgroundColor: colors.dangerMuted },
  disabled: { opacity: 1, backgroundColor: colors.border },
}));
