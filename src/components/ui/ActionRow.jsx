import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { ListRow } from './ListRow';
import { Row } from './Stack';

/** A pressable `ListRow` with a button, `children`, as its sibling, where a screen reader can reach it. */
export function ActionRow({ children, ...rowProps }) {
  return (
    <Row style={styles.container}>
      <ListRow
        label={rowProps.title}
        accessibilityHint={rowProps.subtitle}
        hasChevron={false}
        style={styles.row}
        {...rowProps}
      />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { paddingRight: SPACING.md },
  row: { flex: 1, paddingRight: SPACING.sm },
});
