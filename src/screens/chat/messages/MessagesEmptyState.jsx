import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Column, EmptyState, ScreenSkeleton } from '../../../components/ui';
import { STABLE_CHANNEL } from '../../../domain/chat/channels';
import { selectChannelCursor } from '../../../store/chat/selectors';
import { selectChannelName } from '../../../store/chat/textSelectors';
import { selectIsOnline } from '../../../store/session/selectors';

export function MessagesEmptyState({ channel }) {
  const isOnline = useSelector(selectIsOnline);
  const isLoaded = useSelector((state) => selectChannelCursor(state, channel) !== undefined);
  const name = useSelector((state) => selectChannelName(state, channel));

  if (isLoaded) {
    const prompt = channel === STABLE_CHANNEL ? 'Say hello to the team.' : `Share the latest about ${name}.`;
    return <EmptyState title="No messages yet" message={`${prompt} Type @ to get someone’s attention.`} />;
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title="Not on this phone yet"
        message="This thread will load as soon as you have a signal."
      />
    );
  }
  return (
    <Column isFlexible style={styles.skeleton}>
      <ScreenSkeleton imageSize={30} />
    </Column>
  );
}

const styles = StyleSheet.create({ skeleton: { justifyContent: 'flex-end', overflow: 'hidden' } });
