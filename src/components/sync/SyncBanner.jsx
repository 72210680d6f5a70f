import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { formatCount } from '../../domain/text/format';
import { selectFailedUploadCount } from '../../store/media/selectors';
import {
  selectIsStorageWritable,
  selectQueuedCount,
  selectSyncProblemCount,
} from '../../store/mutations/selectors';
import { selectIsOnline } from '../../store/session/selectors';
import { Notice, ScreenBlock } from '../ui';
import { ConflictPrompt } from './ConflictPrompt';

function useSyncNotice() {
  const isOnline = useSelector(selectIsOnline);
  const isStorageWritable = useSelector(selectIsStorageWritable);
  const problemCount = useSelector((state) => selectSyncProblemCount(state) + selectFailedUploadCount(state));
  const queuedCount = useSelector((state) => (isOnline ? 0 : selectQueuedCount(state)));

  if (!isStorageWritable) {
    return {
      tone: 'danger',
      icon: 'harddisk-remove',
      message: 'This phone can’t store changes. Free up some space.',
    };
  }
  if (problemCount > 0) {
    const message = `${formatCount(problemCount, 'change needs', 'changes need')} your attention`;
    return { tone: 'accent', icon: 'cloud-alert-outline', message };
  }
  if (!isOnline) {
    const detail =
      queuedCount > 0 ? `${formatCount(queuedCount, 'change')} waiting to send` : 'Showing saved records';
    return { tone: 'neutral', icon: 'cloud-off-outline', message: `Offline · ${detail}` };
  }
  return null;
}

/**
 * Shows that the phone is offline or that an edit needs attention, and prompts for a conflict.
 * It goes under a screen's header. `isInline` omits the gutters, for use inside padded content.
 */
export function SyncBanner({ isInline }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const notice = useSyncNotice();
  const banner = notice && <Notice {...notice} onPress={() => navigation.navigate('Sync')} />;
  return (
    <>
      {banner && !isInline ? <ScreenBlock>{banner}</ScreenBlock> : banner}
      {isFocused && <ConflictPrompt />}
    </>
  );
}
