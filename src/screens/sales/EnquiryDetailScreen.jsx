import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { HorseThumbnail } from '../../components/horses/HorseThumbnail';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { PersonHeader } from '../../components/PersonHeader';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  Card,
  CardList,
  ConfirmDialog,
  Icon,
  ListRow,
  NavigationBar,
  Screen,
  ScreenScrollView,
  Text,
  ValueRow,
} from '../../components/ui';
import { isLiveRecord } from '../../domain/records/records';
import { formatListingPrice } from '../../domain/sales/listings';
import { formatInstant } from '../../domain/time/format';
import { useToday } from '../../hooks/useClock';
import { selectHorseName } from '../../store/horses/selectors';
import { selectRecordOrTombstone } from '../../store/records/selectors';
import { selectListing } from '../../store/sales/selectors';
import { deleteEnquiry, setEnquiryRead } from '../../store/sales/thunks';
import { selectTimeZone } from '../../store/session/selectors';
import { EnquiryFooter } from './EnquiryFooter';

function EnquiryDetail({ enquiry }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const today = useToday();
  const timeZone = useSelector(selectTimeZone);
  const listing = useSelector((state) => selectListing(state, enquiry.listingId));
  const horseName = useSelector((state) => selectHorseName(state, listing?.horseId)) ?? 'a horse';
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  useEffect(() => {
    dispatch(setEnquiryRead(enquiry.id, true));
  }, [dispatch, enquiry.id]);

  function dispatchAndGoBack(action) {
    navigation.goBack();
    dispatch(action);
  }

  return (
    <Screen footer={<EnquiryFooter enquiry={enquiry} horseId={listing?.horseId} horseName={horseName} />}>
      <NavigationBar title="Enquiry" />
      <SyncBanner />
      <ScreenScrollView>
        <PersonHeader name={enquiry.name}>
          <Text variant="caption" color="textMuted">
            {formatInstant(enquiry.createdAt, { timeZone, today })} · from the sales page
          </Text>
        </PersonHeader>
        <Card>
          <Text selectable>{enquiry.message}</Text>
        </Card>
        <CardList>
          <ValueRow label="Email" value={enquiry.email} copyText={enquiry.email} />
          {listing && (
            <ListRow
              title={horseName}
              titleVariant="horseName"
              subtitle={formatListingPrice(listing)}
              leading={<HorseThumbnail horseId={listing.horseId} size={48} />}
              onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id }, { pop: true })}
            />
          )}
        </CardList>
        <CardList>
          <ListRow
            title="Mark unread"
            leading={<Icon name="email-outline" size={22} color="primary" />}
            hasChevron={false}
            onPress={() => dispatchAndGoBack(setEnquiryRead(enquiry.id, false))}
          />
          <ListRow
            title="Delete enquiry"
            titleColor="danger"
            leading={<Icon name="trash-can-outline" size={22} color="danger" />}
            hasChevron={false}
            onPress={() => setIsDeleteDialogOpen(true)}
          />
        </CardList>
      </ScreenScrollView>
      <ConfirmDialog
        isVisible={isDeleteDialogOpen}
        title="Delete this enquiry?"
        message={`The message and email address from ${enquiry.name} will be deleted.`}
        confirmTitle="Delete"
        isDestructive
        onConfirm={() => dispatchAndGoBack(deleteEnquiry(enquiry))}
        onClose={() => setIsDeleteDialogOpen(false)}
      />
    </Screen>
  );
}

/** Route parameters: `{ enquiryId }`. A push can open it before the enquiry has synced. */
export function EnquiryDetailScreen({ route }) {
  const enquiry = useSelector((state) => selectRecordOrTombstone(state, 'enquiries', route.params.enquiryId));
  return isLiveRecord(enquiry) ? (
    <EnquiryDetail enquiry={enquiry} />
  ) : (
    <MissingRecordScreen recordName="enquiry" isLoading={!enquiry} />
  );
}
