import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** An overline, with an optional action at its right. */
export function SectionHeader({ title, actionTitle, actionLabel, onAction }) {
  return (
    <Row gap="md" style={styles.header}>
      <Text variant="overline" color="textMuted" role="heading" style={styles.title}>
        {title}
      </Text>
      {actionTitle && (
        <Button
          title={actionTitle}
          label={actionLabel}
          variant="plain"
          isCompact
          onPress={onAction}
          style={styles.action}
        />
      )}
    </Row>
  );
}

export function Section({ children, ...headerProps }) {
  return (
    <Column gap="sm">
      <SectionHeader {...headerProps} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 4, paddingTop: 6, paddingBottom: 2 },
  title: { flex: 1 },
  // The touch target overhangs the header without making it taller.
  action: { marginVertical: -12 },
});
