import { useSelector } from 'react-redux';
import { UploadCard } from '../../components/media/UploadCard';
import { ConflictPrompt } from '../../components/sync/ConflictPrompt';
import {
  EmptyState,
  NavigationBar,
  Notice,
  Screen,
  ScreenBlock,
  ScreenHeader,
  ScreenList,
  SectionHeader,
} from '../../components/ui';
import { selectUploads } from '../../store/media/selectors';
import { selectHasUnreadableQueue, selectMutations, selectRejections } from '../../store/mutations/selectors';
import { selectIsOnline } from '../../store/session/selectors';
import { MutationCard } from './MutationCard';
import { RejectionCard } from './RejectionCard';

const RENDERER_BY_ROW_TYPE = {
  header: (title) => <SectionHeader title={title} />,
  mutation: (mutation) => <MutationCard mutation={mutation} />,
  rejection: (rejection) => <RejectionCard rejection={rejection} />,
  upload: (upload) => <UploadCard upload={upload} />,
};

function buildSection(title, type, values) {
  const rows = values.map((value) => ({ id: value.id, type, value }));
  return rows.length > 0 ? [{ id: title, type: 'header', value: title }, ...rows] : [];
}

function renderRow({ item: { type, value } }) {
  return RENDERER_BY_ROW_TYPE[type](value);
}

export function SyncScreen() {
  const isOnline = useSelector(selectIsOnline);
  const mutations = useSelector(selectMutations);
  const rejections = useSelector(selectRejections);
  const uploads = useSelector(selectUploads);
  const hasUnreadableQueue = useSelector(selectHasUnreadableQueue);
  const rows = [
    ...buildSection(
      'Needs your decision',
      'mutation',
      mutations.filter(({ conflict }) => conflict),
    ),
    ...buildSection('Not saved', 'rejection', rejections),
    ...buildSection(
      'Waiting to send',
      'mutation',
      mutations.filter(({ conflict }) => !conflict),
    ),
    ...buildSection('Photos and videos', 'upload', uploads),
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
      {rows.length > 0 ? (
        <ScreenList data={rows} getItemType={({ type }) => type} renderItem={renderRow} />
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
