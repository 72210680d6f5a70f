import { useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { buildThreadRows, findFirstUnreadId } from '../../../domain/chat/threadRows';
import {
  selectHasEarlierMessages,
  selectLastReadAt,
  selectThreadMessages,
} from '../../../store/chat/selectors';
import { selectTimeZone, selectUserId } from '../../../store/session/selectors';

/** Returns the rows of `channel`, newest first. The unread divider stays where it was when the thread opened. */
export function useThreadRows(channel) {
  const store = useStore();
  const timeZone = useSelector(selectTimeZone);
  const messages = useSelector((state) => selectThreadMessages(state, channel));
  const hasEarlierMessages = useSelector((state) => selectHasEarlierMessages(state, channel));
  const [unreadRange] = useState(() => ({
    userId: selectUserId(store.getState()),
    lastReadAt: selectLastReadAt(store.getState(), channel),
    openedAt: Date.now(),
  }));

  return useMemo(() => {
    const firstUnreadId = findFirstUnreadId(messages, { ...unreadRange, hasEarlierMessages });
    return buildThreadRows({ messages, firstUnreadId, timeZone }).reverse();
  }, [messages, unreadRange, hasEarlierMessages, timeZone]);
}
