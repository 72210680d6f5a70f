import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState, NavigationBar, Screen, ScreenSkeleton } from '../ui';
import { SyncBanner } from './SyncBanner';

/**
 * Replaces a screen whose record, a `recordName` such as "horse", is not in the cache. While `isLoading` the
 * record may still arrive. Otherwise it was deleted or unshared.
 */
export function MissingRecordScreen({ recordName, isLoading }) {
  const navigation = useNavigation();

  if (isLoading) {
    return (
      <Screen>
        <NavigationBar />
        <SyncBanner />
        <ScreenSkeleton />
      </Screen>
    );
  }
  return (
    <Screen>
      <NavigationBar />
      <EmptyState
        icon="eye-off-outline"
        tone="neutral"
        title={`This ${recordName} is no longer here`}
        message="It has been deleted, or it’s no longer shared with you."
      >
        <Button title="Go back" variant="tonal" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
