import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { HorseThumbnail } from '../../../components/horses/HorseThumbnail';
import { MissingRecordScreen } from '../../../components/sync/MissingRecordScreen';
import { SyncBanner } from '../../../components/sync/SyncBanner';
import {
  Button,
  Card,
  CardList,
  ConfirmButton,
  ListRow,
  NavigationBar,
  PersonHeader,
  Row,
  Screen,
  ScreenScrollView,
  Text,
  ValueRow,
  WaveBackground,
} from '../../../components/ui';
import { isLiveRecord } from '../../../domain/records/records';
import { formatListingPrice } from '../../../domain/sales/listings';
import { formatInstant } from '../../../domain/time/format';
import { useCalendar } from '../../../hooks/useClock';
import { selectHorseName } from '../../../store/horses/selectors';
import { selectRecordOrTombstone } from '../../../store/records/selectors';
import { selectListing } from '../../../store/sales/selectors';
import { deleteEnquiry, setEnquiryRead } from '../../../store/sales/thunks';
import { EnquiryFooter } from './EnquiryFooter';

function EnquiryDetail({ enquiry }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { today, timeZone } = useCalendar();
  const listing = useSelector((state) => selectListing(state, enquiry.listingId));
  const horseName = useSelector((state) => selectHorseName(state, listing?.horseId)) ?? 'a horse';

  useEffect(() => {
    dispatch(setEnquiryRead(enquiry.id, true));
  }, [dispatch, enquiry.id]);

  function dispatchAndGoBack(action) {
    navigation.goBack();
    dispatch(action);
  }

  return (
    <Screen
      background={<WaveBackground />}
      footer={<EnquiryFooter enquiry={enquiry} horseId={listing?.horseId} horseName={horseName} />}
    >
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
          <ValueRow label="Email" value={enquiry.email} copyValue={enquiry.email} />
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
        <Row gap="sm" isWrapping>
          <Button
            title="Mark unread"
            icon="email-outline"
            variant="secondary"
            isFlexible
            onPress={() => dispatchAndGoBack(setEnquiryRead(enquiry.id, false))}
          />
          <ConfirmButton
            title="Delete enquiry"
            icon="trash-can-outline"
            variant="danger"
            isFlexible
            dialog={{
              title: 'Delete this enquiry?',
              message: `The message and email address from ${enquiry.name} will be deleted.`,
              confirmTitle: 'Delete',
              isDestructive: true,
            }}
            onConfirm={() => dispatchAndGoBack(deleteEnquiry(enquiry))}
          />
        </Row>
      </ScreenScrollView>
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
