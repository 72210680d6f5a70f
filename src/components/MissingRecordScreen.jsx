import { useSelector } from 'react-redux';
import { selectIsLoaded } from '../store/records/selectors';
import { NavigationBar, Screen, ScreenBlock, SkeletonList } from './ui';
import { UnavailableScreen } from './UnavailableScreen';

/** Replaces a screen whose record is not in the cache. Until `collection` has loaded, it may still arrive. */
export function MissingRecordScreen({ collection, recordName }) {
  const isLoaded = useSelector((state) => selectIsLoaded(state, collection));
  if (isLoaded) {
    return <UnavailableScreen recordName={recordName} />;
  }
  return (
    <Screen>
      <NavigationBar />
      <ScreenBlock>
        <SkeletonList />
      </ScreenBlock>
    </Screen>
  );
}
