import { SyncBanner } from './sync/SyncBanner';
import { NavigationBar, Screen, ScreenBlock, SkeletonList } from './ui';
import { UnavailableScreen } from './UnavailableScreen';

/** Replaces a screen whose record is not in the cache. While `isLoading`, it may still arrive. */
export function MissingRecordScreen({ recordName, isLoading }) {
  if (!isLoading) {
    return <UnavailableScreen recordName={recordName} />;
  }
  return (
    <Screen>
      <NavigationBar />
      <SyncBanner />
      <ScreenBlock>
        <SkeletonList />
      </ScreenBlock>
    </Screen>
  );
}
