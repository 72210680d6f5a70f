import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState, NavigationBar, Screen } from './ui';

/** Replaces a screen whose record, a `recordName` such as "horse", was deleted or unshared while open. */
export function UnavailableScreen({ recordName }) {
  const navigation = useNavigation();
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
