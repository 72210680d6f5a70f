import { View } from 'react-native';
import { createStyles, useTheme } from '../../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A tinted line of status. With `onPress` it is a button. */
export function Notice({ message, tone = 'neutral', icon = 'information-outline', onPress }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const Container = onPress ? Touchable : View;
  const containerProps = onPress ? { label: message, onPress } : { 'aria-live': 'polite' };
  return (
    <Container style={[styles.notice, { backgroundColor: tones[tone].background }]} {...containerProps}>
      <Icon name={icon} size={18} color={tone} />
      <Text variant="captionStrong" color={tone} style={styles.message}>
        {message}
      </Text>
      {onPress && <Icon name="chevron-right" size={18} color={tone} />}
    </Container>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  message: { flex: 1 },
}));
