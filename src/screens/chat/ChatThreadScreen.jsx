import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useDispatch, useSelector } from 'react-redux';
import { MissingRecordScreen } from '../../components/sync/MissingRecordScreen';
import { Divider, Screen } from '../../components/ui';
import { useBottomInset } from '../../hooks/useBottomInset';
import { evictEarlierMessages } from '../../store/chat/messageCache';
import { selectIsChannelAvailable } from '../../store/chat/selectors';
import { selectStableId } from '../../store/session/selectors';
import { closeThread, openThread } from '../../store/slices/routing';
import { Composer } from './composer/Composer';
import { MessageList } from './messages/MessageList';
import { ThreadHeader } from './ThreadHeader';

function Thread({ channel }) {
  const dispatch = useDispatch();
  const stableId = useSelector(selectStableId);
  const bottomInset = useBottomInset();
  const messageListRef = useRef(null);

  useFocusEffect(
    useCallback(() => {
      dispatch(openThread(channel));
      return () => dispatch(closeThread(channel));
    }, [dispatch, channel]),
  );
  useEffect(() => () => dispatch(evictEarlierMessages({ stableId, channel })), [dispatch, stableId, channel]);

  return (
    <Screen>
      <ThreadHeader channel={channel} />
      <Divider />
      {/* The keyboard covers the composer's padding for the home bar. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.body}>
        <MessageList ref={messageListRef} channel={channel} />
        <Composer channel={channel} onSend={() => messageListRef.current.scrollToNewest()} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

export function ChatThreadScreen({ route }) {
  const { channel } = route.params;
  const isAvailable = useSelector((state) => selectIsChannelAvailable(state, channel));
  return isAvailable ? (
    <Thread key={channel} channel={channel} />
  ) : (
    <MissingRecordScreen recordName="thread" />
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
