import { StyleSheet, View } from 'react-native';
import { createStyles } from '../../theme/theme';
import { Icon, Touchable } from '../ui';
import { MediaImage } from './MediaImage';
import { UploadOverlay } from './UploadOverlay';

/** A photo or a video's poster as a button, with its upload state. `style` gives it a size. */
export function MediaTile({ media, isFullSize, style, children, ...touchableProps }) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, style]}>
      <Touchable style={styles.fill} {...touchableProps}>
        <MediaImage media={media} isFullSize={isFullSize} style={styles.fill} />
        {media.kind === 'video' && (
          <View style={styles.videoMark}>
            <Icon name="play" size={34} color="onMedia" />
          </View>
        )}
        {children}
      </Touchable>
      <UploadOverlay media={media} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  tile: { overflow: 'hidden', borderRadius: radii.control },
  fill: { flex: 1 },
  videoMark: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
}));
