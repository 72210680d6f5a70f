import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/session/selectors';
import { FormScreen } from '../ui';
import { OfflineNotice } from './OfflineNotice';

/** A `FormScreen` whose submit cannot be queued, and so is disabled offline. */
export function OnlineFormScreen(formScreenProps) {
  const isOnline = useSelector(selectIsOnline);
  return <FormScreen {...formScreenProps} isSubmitDisabled={!isOnline} footerNotice={<OfflineNotice />} />;
}
