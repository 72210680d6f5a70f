import { useState } from 'react';
import { useSelector } from 'react-redux';
import { HorsePickerSheet } from '../../components/horses/HorsePickerSheet';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  NavigationBar,
  Screen,
  ScreenBlock,
  ScreenHeader,
  ScreenList,
  ScreenSkeleton,
} from '../../components/ui';
import { groupByKey } from '../../domain/arrays';
import { LISTING_STATUS_LABELS } from '../../domain/sales/schema';
import { formatCount } from '../../domain/text/format';
import { selectIsLoaded } from '../../store/records/selectors';
import { selectListableHorses, selectListings, selectUnreadEnquiryCount } from '../../store/sales/selectors';
import { selectStable } from '../../store/session/selectors';
import { ListingCard } from './ListingCard';

const renderListing = ({ item }) => <ListingCard listing={item} />;
const getListingStatus = ({ status }) => status;

function ListingList({ listings }) {
  const [selectedStatus, setSelectedStatus] = useState(null);
  const listingsByStatus = groupByKey(listings, getListingStatus);
  const selectedListings = listingsByStatus.get(selectedStatus);
  return (
    <>
      <ScreenBlock>
        <ChipRow>
          <Chip
            title="All"
            count={listings.length}
            isSelected={!selectedListings}
            onPress={() => setSelectedStatus(null)}
          />
          {[...listingsByStatus].map(([status, { length }]) => (
            <Chip
              key={status}
              title={LISTING_STATUS_LABELS[status]}
              count={length}
              isSelected={status === selectedStatus}
              onPress={() => setSelectedStatus(status)}
            />
          ))}
        </ChipRow>
      </ScreenBlock>
      <ScreenList
        data={selectedListings ?? listings}
        getItemType={getListingStatus}
        renderItem={renderListing}
      />
    </>
  );
}

function ListingsEmptyState({ onAdd }) {
  const isLoaded = useSelector((state) => selectIsLoaded(state, 'saleListings'));
  return isLoaded ? (
    <EmptyState
      title="No horses for sale"
      message="A listing becomes a page that you can send to buyers. Their enquiries arrive here."
    >
      <Button title="Sell a horse" icon="plus" onPress={onAdd} />
    </EmptyState>
  ) : (
    <ScreenSkeleton rowCount={3} />
  );
}

export function SalesScreen({ navigation }) {
  const stable = useSelector(selectStable);
  const listings = useSelector(selectListings);
  const unreadCount = useSelector(selectUnreadEnquiryCount);
  const horses = useSelector(selectListableHorses);
  const [isHorseSheetOpen, setIsHorseSheetOpen] = useState(false);
  const openHorseSheet = () => setIsHorseSheetOpen(true);

  return (
    <Screen>
      <NavigationBar>
        <IconButton icon="plus" label="New listing" onPress={openHorseSheet} />
      </NavigationBar>
      <ScreenHeader
        title="Sales"
        subtitle={unreadCount > 0 ? formatCount(unreadCount, 'new enquiry', 'new enquiries') : stable.name}
      />
      <SyncBanner />
      {listings.length > 0 ? (
        <ListingList listings={listings} />
      ) : (
        <ListingsEmptyState onAdd={openHorseSheet} />
      )}
      <HorsePickerSheet
        isVisible={isHorseSheetOpen}
        horses={horses}
        emptyMessage="There’s no horse left to list. Add one on the Horses tab first."
        onSelect={(horseId) => navigation.navigate('ListingEdit', { horseId, shouldOpenDetail: true })}
        onClose={() => setIsHorseSheetOpen(false)}
      />
    </Screen>
  );
}
