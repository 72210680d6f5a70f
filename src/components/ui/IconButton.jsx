import { createStyles } from '../../theme/theme';
import { CountBadge } from './Badge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const COLOR_BY_VARIANT = { raised: 'text', primary: 'onPrimary', plain: 'textMuted' };

/** A round button with an `icon` or other `children`. `variant` is "raised", "primary" or "plain". */
export function IconButton({ icon, variant = 'raised', badgeCount, children, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, styles[variant]]} {...touchableProps}>
      {children ?? <Icon name={icon} size={22} color={COLOR_BY_VARIANT[variant]} />}
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  primary: { backgroundColor: colors.primary },
  badge: { position: 'absolute', top: -4, right: -4 },
}));
