import { useSelector } from 'react-redux';
import { UploadCard } from '../../components/media/UploadCard';
import { ConflictPrompt } from '../../components/sync/ConflictPrompt';
import {
  EmptyState,
  GroupedList,
  NavigationBar,
  Notice,
  Screen,
  ScreenBlock,
  ScreenHeader,
} from '../../components/ui';
import { selectUploads } from '../../store/media/selectors';
import { selectHasUnreadableQueue, selectMutations, selectRejections } from '../../store/mutations/selectors';
import { selectIsOnline } from '../../store/session/selectors';
import { MutationCard } from './MutationCard';
import { RejectionCard } from './RejectionCard';

const renderMutation = (mutation) => <MutationCard mutation={mutation} />;
const renderRejection = (rejection) => <RejectionCard rejection={rejection} />;
const renderUpload = (upload) => <UploadCard upload={upload} />;

export function SyncScreen() {
  const isOnline = useSelector(selectIsOnline);
  const mutations = useSelector(selectMutations);
  const rejections = useSelector(selectRejections);
  const uploads = useSelector(selectUploads);
  const hasUnreadableQueue = useSelector(selectHasUnreadableQueue);
  const sections = [
    {
      title: 'Needs your decision',
      items: mutations.filter(({ conflict }) => conflict),
      renderItem: renderMutation,
    },
    { title: 'Not saved', items: rejections, renderItem: renderRejection },
    {
      title: 'Waiting to send',
      items: mutations.filter(({ conflict }) => !conflict),
      renderItem: renderMutation,
    },
    { title: 'Photos and videos', items: uploads, renderItem: renderUpload },
  ];

  return (
    <Screen>
      <NavigationBar />
      <ScreenHeader
        title="Sync"
        subtitle={isOnline ? 'Online' : 'Offline · changes send when you have a signal'}
      />
      {hasUnreadableQueue && (
        <ScreenBlock>
          <Notice
            tone="danger"
            icon="harddisk-remove"
            message="Some earlier changes on this phone couldn’t be read. They’ve been kept, and Forelock tries again each time it opens."
          />
        </ScreenBlock>
      )}
      {sections.some(({ items }) => items.length > 0) ? (
        <GroupedList sections={sections} hasSeparateCards />
      ) : (
        <EmptyState
          icon="cloud-check-outline"
          title="Everything is sent"
          message="Changes you make without a signal wait here until you’re back online."
        />
      )}
      <ConflictPrompt />
    </Screen>
  );
}
