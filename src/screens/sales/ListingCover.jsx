import { View } from 'react-native';
import { MediaImage } from '../../components/media/MediaImage';
import { QueuedBadge } from '../../components/sync/QueuedBadge';
import { Logo, Row } from '../../components/ui';
import { createStyles } from '../../theme/theme';
import { ListingStatusBadge } from './ListingStatusBadge';

/** The cover photo across the top of a card, with the listing's status on it. */
export function ListingCover({ listing, cover, isFullSize }) {
  const styles = useStyles();
  return (
    <View>
      <MediaImage
        media={cover}
        isFullSize={isFullSize}
        placeholder={<Logo size={72} />}
        style={styles.cover}
      />
      <Row gap="xs" style={styles.coverBadges}>
        <ListingStatusBadge status={listing.status} />
        <QueuedBadge recordId={listing.id} />
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  cover: {
    width: '100%',
    aspectRatio: 1.65,
    borderTopLeftRadius: radii.card - 1,
    borderTopRightRadius: radii.card - 1,
    backgroundColor: colors.primaryMuted,
  },
  coverBadges: { position: 'absolute', top: 10, left: 10 },
}));
