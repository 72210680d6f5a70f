import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/session/selectors';
import { Notice } from '../ui';

/** Explains why a control is disabled. `action` is a gerund phrase such as "Sending". Renders nothing online. */
export function OfflineNotice({ action = 'This' }) {
  const isOnline = useSelector(selectIsOnline);
  return isOnline ? null : (
    <Notice icon="cloud-off-outline" message={`You’re offline. ${action} needs a connection.`} />
  );
}
