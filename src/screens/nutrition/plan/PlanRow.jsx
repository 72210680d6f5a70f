import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { HorseThumbnail } from '../../../components/horses/HorseThumbnail';
import { QueuedBadge } from '../../../components/sync/QueuedBadge';
import { Badge, Column, Icon, Text, Touchable } from '../../../components/ui';
import { formatQuantity } from '../../../domain/nutrition/amount';
import { formatItemPeriod } from '../../../domain/nutrition/plan';
import { FEED_SLOT_LABELS, FEED_SLOTS } from '../../../domain/nutrition/schema';
import { createStyles } from '../../../theme/theme';
import { getRationStyle } from '../RationBadge';

export const HORSE_COLUMN_WIDTH = 96;

/** A cell of the horse column. It moves against the grid's `scrollX`, and so stays in view. */
function FixedCell({ scrollX, style, children }) {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  return <Animated.View style={[styles.fixedCell, style, animatedStyle]}>{children}</Animated.View>;
}

function PlanItem({ item, date }) {
  const { tone, icon } = getRationStyle(item) ?? {};
  const periodText = formatItemPeriod(item, date);
  return (
    <Column align="flex-start">
      <Text variant="caption" color={tone}>
        {icon && <Icon name={icon} size={13} color={tone} />}
        <Text variant="captionStrong" color={tone}>
          {icon && ' '}
          {formatQuantity(item)}
        </Text>{' '}
        {item.product}
      </Text>
      {periodText && (
        <Text variant="badge" color="textMuted">
          {periodText}
        </Text>
      )}
      <QueuedBadge recordId={item.id} />
    </Column>
  );
}

function describeItem(item, date) {
  const parts = [
    formatQuantity(item),
    item.product,
    getRationStyle(item)?.label,
    formatItemPeriod(item, date),
  ];
  return parts.filter(Boolean).join(' ');
}

export function PlanHeaderRow({ scrollX }) {
  const styles = useStyles();
  const renderTitle = (title) => (
    <Text variant="overline" color="textMuted" maxFontSizeMultiplier={1.4}>
      {title}
    </Text>
  );
  return (
    <View style={[styles.row, styles.header]}>
      <FixedCell scrollX={scrollX} style={[styles.content, styles.header]}>
        {renderTitle('Horse')}
      </FixedCell>
      {FEED_SLOTS.map((slot) => (
        <View key={slot} style={[styles.slotCell, styles.content]}>
          {renderTitle(FEED_SLOT_LABELS[slot])}
        </View>
      ))}
    </View>
  );
}

export const PlanRow = memo(function PlanRow({ row: { horse, itemsBySlot }, date, scrollX, onCellPress }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <FixedCell scrollX={scrollX}>
        <Touchable
          label={`${horse.name}’s plan`}
          onPress={() => navigation.navigate('HorseDetail', { horseId: horse.id, initialTab: 'nutrition' })}
          style={[styles.content, styles.horse]}
        >
          <HorseThumbnail horseId={horse.id} size={40} />
          <Text variant="horseNameSmall" numberOfLines={3} maxFontSizeMultiplier={1.1}>
            {horse.name}
          </Text>
          {horse.status === 'sold' && <Badge label="Sold" />}
        </Touchable>
      </FixedCell>
      {Object.entries(itemsBySlot).map(([slot, items]) => (
        <Touchable
          key={slot}
          label={`${horse.name}, ${FEED_SLOT_LABELS[slot]}: ${items.map((item) => describeItem(item, date)).join(', ') || 'add feed'}`}
          onPress={() => onCellPress({ horseId: horse.id, slot, isEmpty: items.length === 0 })}
          style={[styles.slotCell, styles.content]}
        >
          {items.map((item) => (
            <PlanItem key={item.id} item={item} date={date} />
          ))}
          {items.length === 0 && <Icon name="plus" size={18} color="textMuted" />}
        </Touchable>
      ))}
    </View>
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
  header: { backgroundColor: colors.surfaceMuted },
  fixedCell: {
    zIndex: 1,
    width: HORSE_COLUMN_WIDTH,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  slotCell: { flex: 1, borderRightWidth: 1, borderColor: colors.border },
  content: { gap: spacing.xs, padding: 10 },
  horse: { flexGrow: 1, alignItems: 'flex-start' },
}));
