import { View } from 'react-native';
import { createStyles } from '../theme/theme';
import { ScreenList, SectionHeader } from './ui';

function buildRows({ title, items, renderItem }) {
  const itemRows = items.map((item, index) => ({
    id: item.id,
    type: title ?? 'untitled',
    item,
    renderItem,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return title && items.length > 0 ? [{ id: title, type: 'header' }, ...itemRows] : itemRows;
}

function GroupedRow({ row }) {
  const styles = useStyles();
  if (row.type === 'header') {
    return (
      <View style={styles.header}>
        <SectionHeader title={row.id} />
      </View>
    );
  }
  return (
    <View style={[styles.row, row.isFirst && styles.firstRow, row.isLast && styles.lastRow]}>
      {row.renderItem(row.item)}
    </View>
  );
}

const renderRow = ({ item }) => <GroupedRow row={item} />;

/** A recycling list that draws each of `sections`, `{ title?, items, renderItem }`, as one card of rows. */
export function GroupedList({ sections, ...listProps }) {
  return (
    <ScreenList
      data={sections.flatMap(buildRows)}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      ItemSeparatorComponent={null}
      {...listProps}
    />
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  header: { paddingBottom: spacing.sm },
  row: { borderWidth: 1, borderTopWidth: 0, borderColor: colors.border, backgroundColor: colors.surface },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
