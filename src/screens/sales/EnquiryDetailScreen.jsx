import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { HorseThumbnail } from '../../components/horses/HorseThumbnail';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  Avatar,
  Button,
  Card,
  CardList,
  Column,
  ConfirmDialog,
  IconButton,
  ListRow,
  NavigationBar,
  Row,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  Text,
  ValueRow,
} from '../../components/ui';
import { buildReplyUrl } from '../../domain/sales/enquiries';
import { formatListingPrice } from '../../domain/sales/listings';
import { formatInstant } from '../../domain/time/format';
import { useToday } from '../../hooks/useClock';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { selectHorse, selectHorseName } from '../../store/horses/selectors';
import { selectRecords } from '../../store/records/selectors';
import { selectEnquiry, selectListing } from '../../store/sales/selectors';
import { deleteEnquiry, setEnquiryRead } from '../../store/sales/thunks';
import { selectTimeZone } from '../../store/session/selectors';

function EnquiryFooter({ enquiry, horseId, horseName }) {
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const { name, email, message } = enquiry;
  const isHorseLive = useSelector((state) => Boolean(selectHorse(state, horseId)));
  const isContact = useSelector((state) =>
    selectRecords(state, 'contacts').some((contact) => contact.email === email),
  );

  function saveAsClient() {
    const notes = `Enquired about ${horseName}: ${message}`;
    const initialFields = { name, email, type: 'client', notes, horseIds: isHorseLive ? [horseId] : [] };
    navigation.navigate('ContactEdit', { initialFields });
  }

  return (
    <ScreenFooter>
      <Button
        title="Reply by email"
        icon="reply-outline"
        onPress={() => openUrl(buildReplyUrl(enquiry, horseName))}
      />
      <Button
        title={isContact ? 'In your contacts' : 'Save as client'}
        icon={isContact ? 'check' : 'account-plus-outline'}
        variant="secondary"
        isDisabled={isContact}
        onPress={saveAsClient}
      />
    </ScreenFooter>
  );
}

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

  function leaveWith(action) {
    navigation.goBack();
    dispatch(action);
  }

  return (
    <Screen footer={<EnquiryFooter enquiry={enquiry} horseId={listing?.horseId} horseName={horseName} />}>
      <NavigationBar title="Enquiry">
        <IconButton
          icon="email-mark-as-unread"
          label="Mark unread"
          onPress={() => leaveWith(setEnquiryRead(enquiry.id, false))}
        />
        <IconButton
          icon="trash-can-outline"
          label="Delete enquiry"
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      </NavigationBar>
      <SyncBanner />
      <ScreenScrollView>
        <Row gap="md">
          <Avatar name={enquiry.name} size={56} />
          <Column isFlexible>
            <Text variant="title" role="heading">
              {enquiry.name}
            </Text>
            <Text variant="caption" color="textMuted">
              {formatInstant(enquiry.createdAt, { timeZone, today })} · from the sales page
            </Text>
          </Column>
        </Row>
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
      </ScreenScrollView>
      <ConfirmDialog
        isVisible={isDeleteDialogOpen}
        title="Delete this enquiry?"
        message={`The message and email address from ${enquiry.name} will be deleted.`}
        confirmTitle="Delete"
        isDestructive
        onConfirm={() => leaveWith(deleteEnquiry(enquiry))}
        onClose={() => setIsDeleteDialogOpen(false)}
      />
    </Screen>
  );
}

/** Route parameters: `{ enquiryId }`. */
export function EnquiryDetailScreen({ route }) {
  const enquiry = useSelector((state) => selectEnquiry(state, route.params.enquiryId));
  return enquiry ? (
    <EnquiryDetail enquiry={enquiry} />
  ) : (
    <MissingRecordScreen collection="enquiries" recordName="enquiry" />
  );
}
