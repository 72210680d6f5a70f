import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button, CardList, EmptyState, Section, SkeletonList } from '../../components/ui';
import { groupBySlot, hasItemEnded, isItemActive, sortRations } from '../../domain/nutrition/plan';
import { listCopyableItems } from '../../domain/nutrition/planChanges';
import { FEED_SLOT_LABELS } from '../../domain/nutrition/schema';
import { useToday } from '../../hooks/useClock';
import { selectFeedItems, selectIsFeedLoaded } from '../../store/nutrition/selectors';
import { selectIsStaff } from '../../store/session/selectors';
import { PlanItemRow } from './PlanItemRow';
import { RecentFeedings } from './RecentFeedings';

function ItemSection({ items, isSlotHidden, onEdit, ...sectionProps }) {
  if (items.length === 0) {
    return null;
  }
  return (
    <Section {...sectionProps}>
      <CardList>
        {items.map((item) => (
          <PlanItemRow
            key={item.id}
            item={item}
            isSlotHidden={isSlotHidden}
            onPress={onEdit && (() => onEdit({ itemId: item.id }))}
          />
        ))}
      </CardList>
    </Section>
  );
}

export function HorseNutritionTab({ horseId }) {
  const navigation = useNavigation();
  const today = useToday();
  const isStaff = useSelector(selectIsStaff);
  const isLoaded = useSelector(selectIsFeedLoaded);
  const items = sortRations(useSelector((state) => selectFeedItems(state, horseId)));

  if (!isLoaded) {
    return <SkeletonList rowCount={3} imageSize={0} />;
  }

  const openForm = isStaff
    ? (params) => navigation.navigate('FeedItemEdit', { horseId, ...params })
    : undefined;
  const currentItemsBySlot = groupBySlot(items.filter((item) => isItemActive(item, today)));
  const addButton = isStaff && (
    <Button title="Add feed or supplement" icon="plus" variant="tonal" onPress={openForm} />
  );

  return (
    <>
      {items.length > 0 ? (
        addButton
      ) : (
        <EmptyState
          isInline
          icon="barley"
          tone="accent"
          title="No feeding plan yet"
          message="Feed and supplements in the plan appear on the daily round."
        >
          {addButton}
        </EmptyState>
      )}
      {Object.entries(currentItemsBySlot).map(([slot, slotItems]) => (
        <ItemSection
          key={slot}
          title={FEED_SLOT_LABELS[slot]}
          items={slotItems}
          isSlotHidden
          onEdit={openForm}
        />
      ))}
      <ItemSection
        title="Upcoming"
        items={items.filter(({ startDate }) => startDate > today)}
        onEdit={openForm}
      />
      <ItemSection
        title="Ended"
        items={items.filter((item) => hasItemEnded(item, today))}
        onEdit={openForm}
      />
      {isStaff && listCopyableItems(items, today).length > 0 && (
        <Button
          title="Copy plan to other horses"
          icon="content-copy"
          variant="secondary"
          onPress={() => navigation.navigate('FeedPlanCopy', { horseId })}
        />
      )}
      <RecentFeedings horseId={horseId} today={today} />
    </>
  );
}
