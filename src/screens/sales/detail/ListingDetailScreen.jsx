import { useSelector } from 'react-redux';
import { MissingRecordScreen } from '../../../components/sync/MissingRecordScreen';
import { SyncBanner } from '../../../components/sync/SyncBanner';
import { IconButton, Logo, NavigationBar, Screen, ScreenScrollView } from '../../../components/ui';
import { selectHorse, selectHorseName } from '../../../store/horses/selectors';
import { selectListing } from '../../../store/sales/selectors';
import { ListingPanel } from './ListingPanel';

/** Route parameters: `{ listingId }`. */
export function ListingDetailScreen({ navigation, route }) {
  const listing = useSelector((state) => selectListing(state, route.params.listingId));
  const horse = useSelector((state) => selectHorse(state, listing?.horseId));
  const horseName = useSelector((state) => selectHorseName(state, listing?.horseId));

  if (!listing) {
    return <MissingRecordScreen recordName="listing" />;
  }
  return (
    <Screen>
      <NavigationBar title={horseName} titleVariant="horseName">
        {horse && (
          <IconButton
            label="Open the horse’s profile"
            onPress={() => navigation.push('HorseDetail', { horseId: horse.id })}
          >
            <Logo size={24} color="text" />
          </IconButton>
        )}
      </NavigationBar>
      <SyncBanner />
      <ScreenScrollView>
        <ListingPanel listing={listing} onDelete={() => navigation.goBack()} />
      </ScreenScrollView>
    </Screen>
  );
}
