import { StyleSheet } from 'react-native';
import { CardList, Row, Text } from '../../components/ui';
import { SPACING } from '../../theme/tokens';

const EXAMPLE_ROWS = [
  ['Name', 'Sex', 'Born', 'Height'],
  ['Aster', 'Mare', '2016', '16.2 hh'],
  ['Bramble', 'Gelding', '2012', '170 cm'],
];

export function ExampleTable() {
  return (
    <CardList>
      {EXAMPLE_ROWS.map((cells, rowIndex) => (
        <Row key={cells[0]} accessible style={styles.row}>
          {cells.map((text) => (
            <Text
              key={text}
              variant={rowIndex === 0 ? 'captionStrong' : 'caption'}
              color={rowIndex === 0 ? 'primary' : 'text'}
              maxFontSizeMultiplier={1.2}
              style={styles.cell}
            >
              {text}
            </Text>
          ))}
        </Row>
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.inset, paddingVertical: 10 },
  cell: { flex: 1 },
});
