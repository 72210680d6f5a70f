import { useSelector } from 'react-redux';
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
import { selectHasUnreadableQueue, selectMutations, selectRejections } from '../../store/mutations/selectors';
import { selectIsOnline } from '../../store/session/selectors';
import { MutationCard } from './MutationCard';
import { RejectionCard } from './RejectionCard';

function buildSection(title, type, mutations) {
  const rows = mutations.map((mutation) => ({ id: mutation.id, type, mutation }));
  return rows.length > 0 ? [{ id: title, type: 'header' }, ...rows] : [];
}

function renderRow({ item: { id, type, mutation } }) {
  if (type === 'header') {
    return <SectionHeader title={id} />;
  }
  return type === 'rejection' ? <RejectionCard rejection={mutation} /> : <MutationCard mutation={mutation} />;
}

export function SyncScreen() {
  const isOnline = useSelector(selectIsOnline);
  const mutations = useSelector(selectMutations);
  const rejections = useSelector(selectRejections);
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
