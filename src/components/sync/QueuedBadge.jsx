import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsQueued } from '../../store/mutations/selectors';
import { selectIsOnline } from '../../store/session/selectors';
import { Badge } from '../ui';

// Online, most edits commit within this time and the badge would only flash.
const ONLINE_DELAY_MS = 1000;

function DelayedBadge() {
  const isOnline = useSelector(selectIsOnline);
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), ONLINE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return !isOnline || hasDelayElapsed ? <Badge label="Queued" icon="cloud-upload-outline" /> : null;
}

/** Renders nothing unless the record has an unsent edit. */
export function QueuedBadge({ recordId }) {
  const isQueued = useSelector((state) => selectIsQueued(state, recordId));
  return isQueued ? <DelayedBadge key={recordId} /> : null;
}
