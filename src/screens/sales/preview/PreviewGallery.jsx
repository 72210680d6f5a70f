import { ScrollView, StyleSheet } from 'react-native';
import { MediaTile } from '../../../components/media/MediaTile';
import { Notice } from '../../../components/ui';
import { formatMediaLabel } from '../../../domain/media/schema';
import { SPACING } from '../../../theme/tokens';

export function PreviewGallery({ mediaList, onOpen }) {
  const coverIndex = mediaList.findIndex(({ kind }) => kind === 'photo');
  return (
    <>
      {coverIndex >= 0 ? (
        <MediaTile
          media={mediaList[coverIndex]}
          isFullSize
          label="Cover photo"
          onPress={() => onOpen(coverIndex)}
          style={styles.cover}
        />
      ) : (
        <Notice
          tone="accent"
          icon="camera-outline"
          message="Your cover photo goes here. Add one before you publish."
        />
      )}
      {mediaList.some((_, index) => index !== coverIndex) && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.strip}>
          {mediaList.map((media, index) => (
            <MediaTile
              key={media.id}
              media={media}
              label={formatMediaLabel(media, index)}
              onPress={() => onOpen(index)}
              style={styles.thumbnail}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 3 / 2 },
  strip: { gap: SPACING.sm },
  thumbnail: { width: 84, height: 60 },
});
