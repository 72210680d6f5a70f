import { useState } from 'react';
import { useSelector } from 'react-redux';
import { HorsePickerSheet } from '../../components/horses/HorsePickerSheet';
import { PushPrompt } from '../../components/notifications/PushPrompt';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  Button,
  EmptyState,
  FloatingButton,
  GroupedList,
  Screen,
  ScreenHeader,
  ScreenSkeleton,
} from '../../components/ui';
import { getChannel, STABLE_CHANNEL } from '../../domain/chat/channels';
import { formatCount } from '../../domain/text/format';
import { selectThreadSummaries, selectUnreadChannelCount } from '../../store/chat/selectors';
import { selectHorses } from '../../store/horses/selectors';
import { selectIsLoaded } from '../../store/records/selectors';
import { selectIsStaff, selectStable } from '../../store/session/selectors';
import { ChannelRow } from './ChannelRow';

const renderItem = ({ id }) => <ChannelRow channel={id} />;

function ThreadsEmptyState({ hasHorses, onChooseHorse }) {
  const isStaff = useSelector(selectIsStaff);
  return (
    <EmptyState
      isInline
      title="A thread for every horse"
      message={
        isStaff
          ? 'Keep each horse’s news in one place, where it won’t get lost.'
          : 'Talk to the team about each horse that’s shared with you.'
      }
    >
      {hasHorses && <Button title="Choose a horse" variant="tonal" onPress={onChooseHorse} />}
    </EmptyState>
  );
}

export function ChatListScreen({ navigation }) {
  const stable = useSelector(selectStable);
  const isStaff = useSelector(selectIsStaff);
  const summaries = useSelector(selectThreadSummaries);
  const unreadCount = useSelector(selectUnreadChannelCount);
  const isLoaded = useSelector(
    (state) => selectIsLoaded(state, 'channels') && selectIsLoaded(state, 'horses'),
  );
  const horses = useSelector(selectHorses);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasHorses = horses.length > 0;
  const openPicker = () => setIsPickerOpen(true);
  const sections = [
    { items: isStaff ? [{ id: STABLE_CHANNEL }] : [], renderItem },
    { title: 'Horse threads', items: summaries, renderItem },
  ];

  return (
    <Screen>
      <ScreenHeader
        title="Chat"
        subtitle={unreadCount > 0 ? formatCount(unreadCount, 'unread thread') : stable.name}
      />
      <SyncBanner />
      {isLoaded || summaries.length > 0 ? (
        <GroupedList
          sections={sections}
          ListHeaderComponent={PushPrompt}
          ListFooterComponent={
            summaries.length === 0 && <ThreadsEmptyState hasHorses={hasHorses} onChooseHorse={openPicker} />
          }
        />
      ) : (
        <ScreenSkeleton imageSize={52} />
      )}
      {hasHorses && (
        <FloatingButton label="Open a horse’s thread" icon="chat-plus-outline" onPress={openPicker} />
      )}
      <HorsePickerSheet
        isVisible={isPickerOpen}
        horses={horses}
        onSelect={(horseId) => navigation.navigate('ChatThread', { channel: getChannel(horseId) })}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
}
