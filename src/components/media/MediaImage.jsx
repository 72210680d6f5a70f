import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { createStyles } from '../../theme/theme';
import { Icon } from '../ui';
import { useMediaSource } from './useMediaSource';

/** Fills its parent with `source`, if there is one. */
export function ImageLayer({ mediaId, source, contentFit = 'cover', onError }) {
  return (
    source && (
      <Image
        source={source}
        recyclingKey={mediaId}
        contentFit={contentFit}
        cachePolicy="memory-disk"
        alt=""
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

function VariantLayer({ media, variant }) {
  const { source, reportFailure } = useMediaSource(media, variant);
  return <ImageLayer mediaId={media.id} source={source} onError={reportFailure} />;
}

/**
 * The thumbnail of a media record or draft, over `placeholder`. With `isFullSize`, a photo's display size
 * covers the thumbnail once it has loaded. The image is decorative: its parent carries the label.
 */
export function MediaImage({ media, isFullSize, placeholder, style }) {
  return (
    <View aria-hidden style={[useStyles().frame, style]}>
      {placeholder ?? <Icon name="image-outline" size={26} color="textMuted" />}
      {media && <VariantLayer media={media} variant="thumbnail" />}
      {isFullSize && media?.kind === 'photo' && <VariantLayer media={media} variant="display" />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
}));
