import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { MediaImage } from '../../components/media/MediaImage';
import { QueuedBadge } from '../../components/sync/QueuedBadge';
import { ActionRow, Button, CardList, Column, ListRow, Logo, Touchable } from '../../components/ui';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { createStyles } from '../../theme/theme';
import { EnquiryRow } from './enquiries/EnquiryRow';
import { ListingCover } from './ListingCover';
import { ListingStatusBadge } from './ListingStatusBadge';
import { shareListing } from './shareListing';
import { useListingSummary } from './useListingSummary';

const MAX_ENQUIRY_COUNT = 3;

function PublishedHeader({ listing, summary: { horseName, caption, cover }, onPress }) {
  const [openShareSheet] = useAsyncAction(() => shareListing({ horseName, url: listing.publicUrl }));
  return (
    <View>
      <Touchable label={`Published listing of ${horseName}`} onPress={onPress}>
        <ListingCover listing={listing} cover={cover} />
      </Touchable>
      <ActionRow title={horseName} titleVariant="horseName" subtitle={caption} onPress={onPress}>
        <Button
          title="Share"
          label={`Share ${horseName}`}
          icon="export-variant"
          variant="tonal"
          isCompact
          onPress={openShareSheet}
        />
      </ActionRow>
    </View>
  );
}

function CompactHeader({ listing, summary: { horseName, caption, cover }, onPress }) {
  const styles = useStyles();
  return (
    <ListRow
      title={horseName}
      titleVariant="horseName"
      subtitle={caption}
      leading={<MediaImage media={cover} placeholder={<Logo size={36} />} style={styles.thumbnail} />}
      trailing={
        <Column gap="xs" align="flex-end">
          <ListingStatusBadge status={listing.status} />
          <QueuedBadge recordId={listing.id} />
        </Column>
      }
      hasChevron={false}
      onPress={onPress}
      style={styles.compactRow}
    />
  );
}

/** A listing with its latest enquiries. Once it is off the market, only unread ones show. */
export const ListingCard = memo(function ListingCard({ listing }) {
  const navigation = useNavigation();
  const summary = useListingSummary(listing);
  const { enquiries } = summary;
  const isPublished = listing.status === 'published';
  const visibleEnquiries = enquiries.filter(({ read }) => isPublished || !read).slice(0, MAX_ENQUIRY_COUNT);
  const Header = isPublished ? PublishedHeader : CompactHeader;
  const openListing = () => navigation.navigate('ListingDetail', { listingId: listing.id });

  return (
    <CardList>
      <Header listing={listing} summary={summary} onPress={openListing} />
      {visibleEnquiries.map((enquiry) => (
        <EnquiryRow key={enquiry.id} enquiry={enquiry} />
      ))}
      {visibleEnquiries.length > 0 && enquiries.length > visibleEnquiries.length && (
        <ListRow title={`All ${enquiries.length} enquiries`} titleColor="primary" onPress={openListing} />
      )}
    </CardList>
  );
});

const useStyles = createStyles(({ colors, radii }) => ({
  compactRow: { paddingHorizontal: 10, paddingVertical: 10 },
  thumbnail: { width: 64, height: 64, borderRadius: radii.control, backgroundColor: colors.primaryMuted },
}));
