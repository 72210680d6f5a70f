import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button, EmptyState, SkeletonList } from '../../components/ui';
import { isCurrentListing } from '../../domain/sales/listings';
import { selectIsLoaded } from '../../store/records/selectors';
import { selectHorseListing } from '../../store/sales/selectors';
import { ListingPanel } from './detail/ListingPanel';

export function HorseSaleTab({ horseId }) {
  const navigation = useNavigation();
  const listing = useSelector((state) => selectHorseListing(state, horseId));
  const isLoaded = useSelector((state) => selectIsLoaded(state, 'saleListings'));
  const createListing = () => navigation.navigate('ListingEdit', { horseId });

  if (listing) {
    return (
      <>
        <ListingPanel listing={listing} />
        {!isCurrentListing(listing) && (
          <Button title="Start a new listing" variant="plain" onPress={createListing} />
        )}
      </>
    );
  }
  return isLoaded ? (
    <EmptyState
      isInline
      title="Not listed for sale"
      message="A listing stays a private draft until you publish it."
    >
      <Button title="Create a listing" icon="plus" onPress={createListing} />
    </EmptyState>
  ) : (
    <SkeletonList rowCount={2} />
  );
}
