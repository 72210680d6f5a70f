import { useCallback, useImperativeHandle, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Column, IconButton } from '../../../components/ui';
import { selectUnreadMessageCount } from '../../../store/chat/selectors';
import { createStyles } from '../../../theme/theme';
import { EarlierMessagesButton } from './EarlierMessagesButton';
import { MessageMenu } from './MessageMenu';
import { MessageRow } from './MessageRow';
import { MessagesEmptyState } from './MessagesEmptyState';
import { useEarlierMessages } from './useEarlierMessages';
import { useReadTracking } from './useReadTracking';
import { useThreadRows } from './useThreadRows';
import { useThreadScroll } from './useThreadScroll';

const getRowKey = (row) => row.message.id;

/** `ref` receives `{ scrollToNewest }`. The list is inverted, so an earlier page is appended and moves nothing. */
export function MessageList({ ref, channel }) {
  const styles = useStyles();
  const rows = useThreadRows(channel);
  const { scrollProps, isAtNewest, scrollToNewest } = useThreadScroll(rows);
  const earlierMessages = useEarlierMessages(channel);
  const [menuMessage, setMenuMessage] = useState(null);
  const renderRow = useCallback(({ item }) => <MessageRow {...item} onOpenMenu={setMenuMessage} />, []);
  useImperativeHandle(ref, () => ({ scrollToNewest }));

  const unreadMessageCount = useSelector((state) => selectUnreadMessageCount(state, channel));
  useReadTracking({ channel, isAtNewest });

  return (
    <Column isFlexible>
      {rows.length === 0 ? (
        <MessagesEmptyState channel={channel} />
      ) : (
        <FlatList
          {...scrollProps}
          aria-label="Messages"
          inverted
          data={rows}
          keyExtractor={getRowKey}
          renderItem={renderRow}
          initialNumToRender={16}
          onEndReached={earlierMessages.loadEarlierPage}
          ListFooterComponent={<EarlierMessagesButton {...earlierMessages} />}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      )}
      {!isAtNewest && (
        <View style={styles.newestButton}>
          <IconButton
            icon="chevron-down"
            label="Go to the newest message"
            badgeCount={unreadMessageCount}
            onPress={scrollToNewest}
          />
        </View>
      )}
      <MessageMenu message={menuMessage} onClose={() => setMenuMessage(null)} />
    </Column>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  newestButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.sm,
  },
}));
