import { useBottomInset } from '../../hooks/useBottomInset';
import { createStyles } from '../../theme/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function FloatingButton({ label, icon = 'plus', onPress }) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={[styles.button, { marginBottom: useBottomInset() }]}>
      <Icon name={icon} size={28} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
