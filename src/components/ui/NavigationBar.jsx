import { useNavigation } from '@react-navigation/native';
import { createStyles } from '../../theme/theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

function BackButton() {
  const navigation = useNavigation();
  return <IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />;
}

export function CancelButton() {
  const navigation = useNavigation();
  return (
    <Touchable label="Cancel" onPress={() => navigation.goBack()} style={useStyles().cancel}>
      <Text variant="label" color="primary" maxFontSizeMultiplier={1.3}>
        Cancel
      </Text>
    </Touchable>
  );
}

/** The top bar of a pushed screen: Back or `leading`, an optional centred title, and buttons as `children`. */
export function NavigationBar({
  title,
  subtitle,
  titleVariant = 'button',
  leading = <BackButton />,
  children,
}) {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.bar}>
      <Row style={styles.side}>{leading}</Row>
      <Column align="center" style={styles.title}>
        {Boolean(title) && (
          <Text variant={titleVariant} role="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </Column>
      <Row gap="md" justify="flex-end" style={styles.side}>
        {children}
      </Row>
    </Row>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  cancel: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  bar: { minHeight: sizes.navigationBar, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  side: { minWidth: 56 },
  title: { flex: 1 },
}));
