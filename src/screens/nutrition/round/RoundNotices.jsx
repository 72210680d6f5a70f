import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Notice, Text } from '../../../components/ui';
import { FEED_SLOT_LABELS } from '../../../domain/nutrition/schema';
import { formatCount, joinNames } from '../../../domain/text/format';
import { formatInstant } from '../../../domain/time/format';
import { selectIncompleteFeedings, selectRejectedFeedLogs } from '../../../store/nutrition/selectors';
import { selectCursor } from '../../../store/records/selectors';
import { selectIsOnline, selectTimeZone } from '../../../store/session/selectors';

function selectMissedText(state, date, slots) {
  const texts = slots.map((slot) => {
    const horseCount = selectIncompleteFeedings(state, date, slot).length;
    return (
      horseCount > 0 && `${FEED_SLOT_LABELS[slot].toLowerCase()} feed for ${formatCount(horseCount, 'horse')}`
    );
  });
  return joinNames(texts.filter(Boolean));
}

/** Names those of the past `slots` in which something was not given. `onPress` receives the first. */
export function MissedNotice({ date, slots, onPress }) {
  const missedText = useSelector((state) => selectMissedText(state, date, slots));
  const firstSlot = useSelector((state) =>
    slots.find((slot) => selectIncompleteFeedings(state, date, slot).length > 0),
  );
  if (!firstSlot) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      message={`Missed: ${missedText}`}
      onPress={() => onPress(firstSlot)}
    />
  );
}

/** A possible double feed is shown here in full, and not only on the Sync screen. */
export function RejectedLogNotice() {
  const navigation = useNavigation();
  const [rejection, ...otherRejections] = useSelector(selectRejectedFeedLogs);
  if (!rejection) {
    return null;
  }
  const message =
    otherRejections.length > 0 ? `${rejection.reason} And ${otherRejections.length} more.` : rejection.reason;
  return <Notice tone="danger" icon="alert" message={message} onPress={() => navigation.navigate('Sync')} />;
}

export function LastUpdateNote({ date }) {
  const timeZone = useSelector(selectTimeZone);
  const syncedAt = useSelector((state) =>
    selectIsOnline(state) ? null : selectCursor(state, 'feedLogs')?.syncedAt,
  );
  if (!syncedAt) {
    return null;
  }
  return (
    <Text variant="caption" color="textMuted">
      Last updated {formatInstant(syncedAt, { today: date, timeZone })}. Others may have fed since.
    </Text>
  );
}
