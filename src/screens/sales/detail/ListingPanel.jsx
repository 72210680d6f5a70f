import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { UploadCard } from '../../../components/media/UploadCard';
import { Button, Card, CardList, Column, ListRow, Notice, Row, Section, Text } from '../../../components/ui';
import { PUBLIC_STATUSES } from '../../../domain/sales/listings';
import { usePagedItems } from '../../../hooks/usePagedItems';
import { selectHorse } from '../../../store/horses/selectors';
import { selectUploads } from '../../../store/media/selectors';
import { SPACING } from '../../../theme/tokens';
import { EnquiryRow } from '../enquiries/EnquiryRow';
import { ListingCover } from '../ListingCover';
import { useListingSummary } from '../useListingSummary';
import { PageUrlCard } from './PageUrlCard';
import { PublishCard } from './PublishCard';
import { StatusActions } from './StatusActions';

function EnquiryList({ enquiries }) {
  const { visibleItems, showNextPage } = usePagedItems(enquiries);
  return (
    <Section title="Enquiries">
      {enquiries.length > 0 ? (
        <CardList>
          {visibleItems.map((enquiry) => (
            <EnquiryRow key={enquiry.id} enquiry={enquiry} />
          ))}
          {showNextPage && (
            <ListRow title="Show older enquiries" titleColor="primary" onPress={showNextPage} />
          )}
        </CardList>
      ) : (
        <Card>
          <Text color="textMuted">No enquiries yet. Each one arrives here and by email.</Text>
        </Card>
      )}
    </Section>
  );
}

/** A listing with everything that can be done to it, inside a padded scroll view. */
export function ListingPanel({ listing, onDelete }) {
  const navigation = useNavigation();
  const horse = useSelector((state) => selectHorse(state, listing.horseId));
  const { caption, cover, enquiries, horseName, mediaList } = useListingSummary(listing);
  const isPublic = PUBLIC_STATUSES.includes(listing.status);
  const uploads = useSelector(selectUploads).filter(({ id }) => listing.mediaIds.includes(id));
  const openEditor = () =>
    navigation.navigate('ListingEdit', { horseId: listing.horseId, listingId: listing.id });

  return (
    <>
      <CardList>
        <ListingCover listing={listing} cover={cover} isFullSize />
        <Column gap="md" style={styles.summary}>
          <Text variant="heading">{caption}</Text>
          {horse && (
            <Row gap="sm">
              <Button
                title="Edit"
                label="Edit listing"
                icon="pencil-outline"
                variant="secondary"
                isCompact
                onPress={openEditor}
                style={styles.button}
              />
              <Button
                title="Preview"
                icon="eye-outline"
                variant="secondary"
                isCompact
                onPress={() => navigation.navigate('ListingPreview', { listing })}
                style={styles.button}
              />
            </Row>
          )}
        </Column>
      </CardList>
      {uploads.map((upload) => (
        <UploadCard key={upload.id} upload={upload} />
      ))}
      {!horse && <Notice message={`${horseName} has been deleted, so this listing has no page.`} />}
      {horse && isPublic && <PageUrlCard url={listing.publicUrl} horseName={horseName} />}
      {horse && !isPublic && (
        <PublishCard listing={listing} horse={horse} mediaList={mediaList} onEdit={openEditor} />
      )}
      {listing.status !== 'draft' && <EnquiryList enquiries={enquiries} />}
      <StatusActions listing={listing} horseName={horseName} onDelete={onDelete} />
    </>
  );
}

const styles = StyleSheet.create({ summary: { padding: SPACING.inset }, button: { flex: 1 } });
