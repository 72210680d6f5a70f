import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, Card, Column, IconTile, ProgressBar, Row, Text } from '../../components/ui';
import { FEED_SLOT_LABELS, FEED_SLOTS } from '../../domain/nutrition/schema';
import { getCurrentSlot, listEarlierSlots } from '../../domain/nutrition/slots';
import { useClock, useToday } from '../../hooks/useClock';
import { selectFeedings, selectIsFeedLoaded } from '../../store/nutrition/selectors';
import { SPACING } from '../../theme/tokens';
import { MissedNotice } from './round/RoundNotices';
import { useFeedProgress } from './useFeedProgress';

/** Returns the first slot after `pastSlots` in which a horse is fed, or else the last one of the day. */
function selectNextSlot(state, date, pastSlots) {
  const usedSlots = FEED_SLOTS.filter((slot) => selectFeedings(state, date, slot).length > 0);
  return usedSlots.find((slot) => !pastSlots.includes(slot)) ?? usedSlots.at(-1) ?? FEED_SLOTS[0];
}

/** The state of the feed round, for Today. */
export function FeedProgressCard() {
  const navigation = useNavigation();
  const today = useToday();
  const pastSlots = listEarlierSlots(useClock(getCurrentSlot));
  const isLoaded = useSelector(selectIsFeedLoaded);
  const slot = useSelector((state) => selectNextSlot(state, today, pastSlots));
  const { fedCount, horseCount, progressText } = useFeedProgress(today, slot);

  function openRound(openedSlot) {
    navigation.navigate('Feed', { mode: 'today', slot: openedSlot, openedAt: Date.now() });
  }

  if (!isLoaded || horseCount === 0) {
    return null;
  }
  const title = `${FEED_SLOT_LABELS[slot]} feed`;
  const isComplete = fedCount === horseCount;
  const pendingAction = fedCount > 0 ? 'Continue' : 'Start';
  const action = isComplete ? 'View' : pendingAction;
  return (
    <Card>
      <Column gap="md">
        <Row gap="sm" justify="flex-end" isWrapping>
          <IconTile icon="barley" tone="accent" />
          <Column style={styles.text}>
            <Text variant="heading">{title}</Text>
            <Text variant="caption" color="textMuted">
              {progressText}
            </Text>
          </Column>
          <Button
            title={action}
            label={`${action} the ${title.toLowerCase()}`}
            variant={isComplete ? 'tonal' : 'primary'}
            isCompact
            style={styles.button}
            onPress={() => openRound(slot)}
          />
        </Row>
        <ProgressBar label={progressText} value={fedCount} total={horseCount} />
        <MissedNotice
          date={today}
          slots={pastSlots.filter((pastSlot) => pastSlot !== slot)}
          onPress={openRound}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1 },
  button: { paddingHorizontal: SPACING.md },
});
