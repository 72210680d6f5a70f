import { setStringAsync } from 'expo-clipboard';
import { View } from 'react-native';
import { useToast } from '../../hooks/useToast';
import { createStyles } from '../../theme/theme';
import { Icon } from './Icon';
import { Row } from './Stack';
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
    <Row isFlexible isWrapping justify="space-between" style={styles.content}>
      <Text color="textMuted">{label}</Text>
      <Text variant="bodyStrong" style={styles.value}>
        {value}
      </Text>
    </Row>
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
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  content: { minWidth: 0, columnGap: spacing.sm },
  value: { maxWidth: '100%' },
}));
