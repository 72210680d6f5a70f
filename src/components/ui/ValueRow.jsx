import { setStringAsync } from 'expo-clipboard';
import { View } from 'react-native';
import { useToast } from '../../hooks/useToast';
import { createStyles } from '../../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A label and its value in a `CardList`. With `copyText`, a tap copies that text. */
export function ValueRow({ label, value, copyText }) {
  const styles = useStyles();
  const showToast = useToast();

  async function copyValue() {
    await setStringAsync(copyText);
    showToast({ message: `${label} copied` });
  }

  const content = (
    <>
      <Text color="textMuted" style={styles.label}>
        {label}
      </Text>
      <Text variant="bodyStrong" align="right" style={styles.value}>
        {value}
      </Text>
    </>
  );
  if (!copyText) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable label={`Copy ${label}, ${value}`} onPress={copyValue} style={styles.row}>
      {content}
      <Icon name="content-copy" size={17} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  label: { maxWidth: '45%' },
  value: { flex: 1, minWidth: 0 },
}));
