import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { memo, useCallback, useRef, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { ScreenList } from '../../../components/ui';
import { selectIncompleteFeedings } from '../../../store/nutrition/selectors';
import { createFeedLogs } from '../../../store/nutrition/thunks';
import { FeedingCard } from './FeedingCard';

/**
 * The `feedings` of one slot, opened at the first horse that is still to be fed. Only the horses that were
 * already fed at that moment are collapsed: a card that shrank later would move the next one under the finger.
 */
export const FeedingList = memo(function FeedingList({ feedings, date, slot, isPastSlot, onSlotUse }) {
  const dispatch = useDispatch();
  const store = useStore();
  const [expandedIds, setExpandedIds] = useState(
    () => new Set(selectIncompleteFeedings(store.getState(), date, slot).map(({ id }) => id)),
  );
  const listRef = useRef(null);

  // `initialScrollIndex` is not clamped, and would leave the first rows of a short list unrendered.
  function scrollToFirstUnfedHorse() {
    const index = feedings.findIndex(({ id }) => expandedIds.has(id));
    if (index > 0) {
      listRef.current?.scrollToIndex({ index, animated: false });
    }
  }

  const expandHorse = useCallback(
    (horseId) => setExpandedIds((ids) => (ids.has(horseId) ? ids : new Set([...ids, horseId]))),
    [],
  );

  const createLogs = useCallback(
    (items) => {
      expandHorse(items[0].horseId);
      dispatch(createFeedLogs({ items, date }));
      notificationAsync(NotificationFeedbackType.Success);
      onSlotUse(slot);
    },
    [date, dispatch, expandHorse, onSlotUse, slot],
  );

  return (
    <ScreenList
      ref={listRef}
      data={feedings}
      onLoad={scrollToFirstUnfedHorse}
      renderItem={({ item: feeding }) => (
        <FeedingCard
          feeding={feeding}
          date={date}
          isPastSlot={isPastSlot}
          isCollapsible={!expandedIds.has(feeding.id)}
          onExpand={expandHorse}
          onCreateLogs={createLogs}
        />
      )}
    />
  );
});
