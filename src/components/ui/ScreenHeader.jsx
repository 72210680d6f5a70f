import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** The large title of a screen, with its buttons as `children`. */
export function ScreenHeader({ title, subtitle, children }) {
  return (
    <Row gap="md" style={styles.header}>
      <Column isFlexible>
        <Text variant="largeTitle" role="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md } });
