import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { HorseThumbnail } from '../../components/horses/HorseThumbnail';
import { InboxRow } from '../../components/notifications/InboxRow';
import { IconTile } from '../../components/ui';
import { getChannelHorseId } from '../../domain/chat/channels';
import { selectChannelSummary, selectIsChannelUnread } from '../../store/chat/selectors';
import { selectChannelName, selectChannelPreview } from '../../store/chat/textSelectors';

const IMAGE_SIZE = 52;

export const ChannelRow = memo(function ChannelRow({ channel }) {
  const navigation = useNavigation();
  const name = useSelector((state) => selectChannelName(state, channel));
  const preview = useSelector((state) => selectChannelPreview(state, channel));
  const lastMessageAt = useSelector((state) => selectChannelSummary(state, channel)?.lastMessageAt);
  const isUnread = useSelector((state) => selectIsChannelUnread(state, channel));
  const horseId = getChannelHorseId(channel);

  return (
    <InboxRow
      title={name}
      titleVariant="horseName"
      subtitle={preview}
      subtitleLineCount={2}
      leading={
        horseId ? (
          <HorseThumbnail horseId={horseId} size={IMAGE_SIZE} />
        ) : (
          <IconTile icon="barn" size={IMAGE_SIZE} />
        )
      }
      receivedAt={lastMessageAt}
      isUnread={isUnread}
      onPress={() => navigation.navigate('ChatThread', { channel })}
    />
  );
});
