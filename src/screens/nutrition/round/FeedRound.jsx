import { useSelector } from 'react-redux';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  ProgressBar,
  Screen,
  ScreenBlock,
  SkeletonList,
} from '../../../components/ui';
import { FEED_SLOT_LABELS, FEED_SLOTS } from '../../../domain/nutrition/schema';
import { getCurrentSlot, listEarlierSlots } from '../../../domain/nutrition/slots';
import { useClock } from '../../../hooks/useClock';
import { selectFeedings, selectFeedRound, selectIsFeedLoaded } from '../../../store/nutrition/selectors';
import { FeedHeader } from '../FeedHeader';
import { useFeedProgress } from '../useFeedProgress';
import { FeedingList } from './FeedingList';
import { LastUpdateNote, MissedNotice, RejectedLogNotice } from './RoundNotices';
import { TotalsButton } from './TotalsButton';
import { useRoundSlot } from './useRoundSlot';

/** The Today mode of the Nutrition Board. */
export function FeedRound({ date, initialSelection, onModeChange }) {
  const [slot, selectSlot] = useRoundSlot(initialSelection);
  const pastSlots = listEarlierSlots(useClock(getCurrentSlot));
  const isLoaded = useSelector(selectIsFeedLoaded);
  const hasPlan = useSelector((state) => selectFeedRound(state, date).length > 0);
  const feedings = useSelector((state) => selectFeedings(state, date, slot));
  const { fedCount, horseCount, progressText } = useFeedProgress(date, slot);
  const hasFeedings = isLoaded && horseCount > 0;
  const slotLabel = FEED_SLOT_LABELS[slot];

  return (
    <Screen>
      <FeedHeader
        subtitle={isLoaded ? `${slotLabel} · ${progressText}` : slotLabel}
        mode="today"
        canPrint={hasPlan}
        onModeChange={onModeChange}
      >
        {hasFeedings && <TotalsButton feedings={feedings} slot={slot} />}
      </FeedHeader>
      <ScreenBlock>
        <ChipRow>
          {FEED_SLOTS.map((value) => (
            <Chip
              key={value}
              title={FEED_SLOT_LABELS[value]}
              isSelected={value === slot}
              onPress={() => selectSlot(value)}
            />
          ))}
        </ChipRow>
        {hasFeedings && <ProgressBar label={progressText} value={fedCount} total={horseCount} />}
        <LastUpdateNote date={date} />
        <RejectedLogNotice />
        {isLoaded ? (
          <MissedNotice
            date={date}
            slots={pastSlots.filter((value) => value !== slot)}
            onPress={selectSlot}
          />
        ) : (
          <SkeletonList imageSize={42} />
        )}
      </ScreenBlock>
      {hasFeedings && (
        <FeedingList
          key={slot}
          feedings={feedings}
          date={date}
          slot={slot}
          isPastSlot={pastSlots.includes(slot)}
          onSlotUse={selectSlot}
        />
      )}
      {isLoaded && !hasFeedings && (
        <EmptyState
          title={hasPlan ? `No ${slotLabel.toLowerCase()} feed today` : 'Nothing to feed today'}
          message="Add feed and supplements to the plan, and the round appears here."
        >
          <Button
            title="Open the plan"
            variant={hasPlan ? 'tonal' : 'primary'}
            onPress={() => onModeChange('plan')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
