import { View } from 'react-native';
import { useCopyText } from '../../hooks/useCopyText';
import { createStyles } from '../../theme/theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A label and its value in a `CardList`. With `copyValue`, a tap copies that. */
export function ValueRow({ label, value, copyValue }) {
  const styles = useStyles();
  const copyText = useCopyText();

  const content = (
    <Row isFlexible isWrapping justify="space-between" style={styles.content}>
      <Text color="textMuted">{label}</Text>
      <Text variant="bodyStrong" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
  if (!copyValue) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      label={`Copy ${label}, ${value}`}
      onPress={() => copyText(copyValue, label)}
      style={styles.row}
    >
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
    paddingHorizontal: spacing.inset,
    paddingVertical: spacing.sm,
  },
  content: { minWidth: 0, columnGap: spacing.sm },
  value: { maxWidth: '100%' },
}));
