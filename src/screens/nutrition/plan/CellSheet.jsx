import { useNavigation } from '@react-navigation/native';
import { Button, CardList, Sheet, useDeferredAction } from '../../../components/ui';
import { FEED_SLOT_LABELS } from '../../../domain/nutrition/schema';
import { PlanItemRow } from '../PlanItemRow';

/** The items of the grid's `row` at `slot`, each leading to its form. It is hidden without a `row`. */
export function CellSheet({ row, slot, onClose }) {
  const navigation = useNavigation();
  const { closeThenRun, handleHidden } = useDeferredAction(onClose);
  const openRoute = (name, params) =>
    closeThenRun(() => navigation.navigate(name, { horseId: row.id, ...params }));

  const footer = (
    <>
      <Button
        title="Add feed or supplement"
        icon="plus"
        onPress={() => openRoute('FeedItemEdit', { slot })}
      />
      <Button
        title="Copy the whole plan to other horses"
        variant="secondary"
        onPress={() => openRoute('FeedPlanCopy')}
      />
    </>
  );
  return (
    <Sheet
      isVisible={Boolean(row)}
      title={row && `${FEED_SLOT_LABELS[slot]} · ${row.horse.name}`}
      footer={footer}
      onClose={onClose}
      onHidden={handleHidden}
    >
      <CardList>
        {row?.itemsBySlot[slot].map((item) => (
          <PlanItemRow
            key={item.id}
            item={item}
            isSlotHidden
            onPress={() => openRoute('FeedItemEdit', { itemId: item.id })}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
