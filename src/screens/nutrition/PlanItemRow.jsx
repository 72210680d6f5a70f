import { QueuedBadge } from '../../components/sync/QueuedBadge';
import { Column, ListRow } from '../../components/ui';
import { formatQuantity } from '../../domain/nutrition/amount';
import { formatItemPeriod } from '../../domain/nutrition/plan';
import { FEED_SLOT_LABELS } from '../../domain/nutrition/schema';
import { joinDetails } from '../../domain/text/format';
import { useToday } from '../../hooks/useClock';
import { RationBadge } from './RationBadge';

/** A plan item as a row of a `CardList`. */
export function PlanItemRow({ item, isSlotHidden, onPress }) {
  const today = useToday();
  return (
    <ListRow
      title={`${formatQuantity(item)} ${item.product}`}
      subtitle={joinDetails([
        !isSlotHidden && FEED_SLOT_LABELS[item.slot],
        formatItemPeriod(item, today),
        item.instructions,
      ])}
      trailing={
        <Column gap="xs" align="flex-end">
          <RationBadge ration={item} />
          <QueuedBadge recordId={item.id} />
        </Column>
      }
      onPress={onPress}
    />
  );
}
