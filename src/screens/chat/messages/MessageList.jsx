import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useImperativeHandle, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Column, IconButton } from '../../../components/ui';
import { useIsAppActive } from '../../../hooks/useIsAppActive';
import { markChannelRead } from '../../../store/chat/readMarkers';
import { selectUnreadMessageCount } from '../../../store/chat/selectors';
import { selectUnreadNotificationCount } from '../../../store/notifications/selectors';
import { SPACING } from '../../../theme/tokens';
import { MessageMenu } from './MessageMenu';
import { MessageRow } from './MessageRow';
import { EarlierMessagesButton, NoMessages } from './ThreadStates';
import { useEarlierMessages } from './useEarlierMessages';
import { useThreadRows } from './useThreadRows';
import { useThreadScroll } from './useThreadScroll';

const getRowKey = (row) => row.message.id;

/** `ref` receives `{ scrollToNewest }`. The list is inverted, so an earlier page is appended and moves nothing. */
export function MessageList({ ref, channel }) {
  const dispatch = useDispatch();
  const rows = useThreadRows(channel);
  const { scrollProps, isAtNewest, scrollToNewest } = useThreadScroll(rows);
  const earlierMessages = useEarlierMessages(channel);
  const [menuMessage, setMenuMessage] = useState(null);
  const renderRow = useCallback(({ item }) => <MessageRow {...item} onOpenMenu={setMenuMessage} />, []);
  useImperativeHandle(ref, () => ({ scrollToNewest }));

  const unreadMessageCount = useSelector((state) => selectUnreadMessageCount(state, channel));
  const unreadNotificationCount = useSelector(selectUnreadNotificationCount);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isReading = isFocused && isAppActive && isAtNewest;
  useEffect(() => {
    if (isReading) {
      dispatch(markChannelRead(channel));
    }
  }, [dispatch, channel, isReading, rows, unreadNotificationCount]);

  return (
    <Column isFlexible>
      {rows.length === 0 ? (
        <NoMessages channel={channel} />
      ) : (
        <FlatList
          {...scrollProps}
          aria-label="Messages"
          inverted
          data={rows}
          keyExtractor={getRowKey}
          renderItem={renderRow}
          initialNumToRender={16}
          onEndReached={earlierMessages.loadEarlier}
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

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  newestButton: { position: 'absolute', right: SPACING.lg, bottom: SPACING.sm },
});
