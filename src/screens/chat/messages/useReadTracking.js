import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useIsAppActive } from '../../../hooks/useIsAppActive';
import { markChannelRead } from '../../../store/chat/readMarkers';
import { selectMessages } from '../../../store/chat/selectors';
import { selectUnreadNotificationCount } from '../../../store/notifications/selectors';

/** Marks `channel` as read while its newest message is on screen. */
export function useReadTracking({ channel, isAtNewest }) {
  const dispatch = useDispatch();
  const messages = useSelector((state) => selectMessages(state, channel));
  // The notification of a mention arrives after its message.
  const unreadNotificationCount = useSelector(selectUnreadNotificationCount);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isReading = isFocused && isAppActive && isAtNewest;

  useEffect(() => {
    if (isReading) {
      dispatch(markChannelRead(channel));
    }
  }, [dispatch, channel, isReading, messages, unreadNotificationCount]);
}
