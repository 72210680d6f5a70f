import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { loadEarlierMessages } from '../../../store/chat/messageCache';
import { selectHasEarlierMessages } from '../../../store/chat/selectors';
import { selectIsOnline } from '../../../store/session/selectors';

/** Returns `loadEarlierPage()` and its `status`: "complete", "offline", "idle", "loading" or "failed". */
export function useEarlierMessages(channel) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const hasEarlierMessages = useSelector((state) => selectHasEarlierMessages(state, channel));
  const [requestStatus, setRequestStatus] = useState('idle');
  const connectionStatus = isOnline ? requestStatus : 'offline';
  const status = hasEarlierMessages ? connectionStatus : 'complete';

  async function loadEarlierPage() {
    if (status !== 'idle' && status !== 'failed') {
      return;
    }
    setRequestStatus('loading');
    try {
      await dispatch(loadEarlierMessages(channel));
      setRequestStatus('idle');
    } catch {
      setRequestStatus('failed');
    }
  }

  return { status, loadEarlierPage };
}
