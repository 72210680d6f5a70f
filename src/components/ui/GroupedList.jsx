import { useCallback } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/theme';
import { ScreenList } from './Screen';
import { SectionHeader } from './Section';

function buildRows({ title, items, renderItem }) {
  const itemRows = items.map((item, index) => ({
    id: item.id ?? `${title}/${index}`,
    type: title ?? 'untitled',
    item,
    renderItem,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return title && items.length > 0 ? [{ id: title, type: 'header' }, ...itemRows] : itemRows;
}

function GroupedRow({ row, isSeparateCard }) {
  const styles = useStyles();
  if (row.type === 'header') {
    return (
      <View style={styles.header}>
        <SectionHeader title={row.id} />
      </View>
    );
  }
  const cardStyle = [styles.row, row.isFirst && styles.firstRow, row.isLast && styles.lastRow];
  return <View style={isSeparateCard ? styles.separateCard : cardStyle}>{row.renderItem(row.item)}</View>;
}

/**
 * A recycling list of `sections`, each `{ title?, items, renderItem }`. A section is one card of rows, unless
 * `hasSeparateCards` leaves each item to draw its own.
 */
export function GroupedList({ sections, hasSeparateCards, ...listProps }) {
  const renderRow = useCallback(
    ({ item }) => <GroupedRow row={item} isSeparateCard={hasSeparateCards} />,
    [hasSeparateCards],
  );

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
  separateCard: { marginBottom: spacing.md },
  row: { borderWidth: 1, borderTopWidth: 0, borderColor: colors.border, backgroundColor: colors.surface },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
