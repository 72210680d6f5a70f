import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ImageLayer } from '../../components/media/MediaImage';
import { UploadOverlay } from '../../components/media/UploadOverlay';
import { useMediaSource } from '../../components/media/useMediaSource';
import { Notice } from '../../components/ui';
import { SPACING } from '../../theme/tokens';
import { ZoomableView } from './ZoomableView';

// The height of each of the viewer's two rows of buttons, which a video's own controls must clear.
const TOOLBAR_HEIGHT = 68;

function LoadFailure({ message, onRetry }) {
  return (
    <View style={styles.failure}>
      <Notice
        icon="cloud-off-outline"
        message={`${message} Check your signal and tap to retry.`}
        onPress={onRetry}
      />
    </View>
  );
}

export function PhotoPage({ media, label, ...zoomProps }) {
  const thumbnail = useMediaSource(media, 'thumbnail');
  const { source, hasFailed, reloadSource, reportFailure } = useMediaSource(media, 'display');
  return (
    <>
      <ZoomableView {...zoomProps}>
        <View accessible role="img" aria-label={label} style={styles.fill}>
          <ImageLayer mediaId={media.id} source={thumbnail.source} contentFit="contain" />
          <ImageLayer mediaId={media.id} source={source} contentFit="contain" onError={reportFailure} />
        </View>
      </ZoomableView>
      <UploadOverlay media={media} />
      {hasFailed && <LoadFailure message="The full photo didn’t load." onRetry={reloadSource} />}
    </>
  );
}

function VideoPlayer({ uri, label, onRetry }) {
  const player = useVideoPlayer(uri, (newPlayer) => newPlayer.play());
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  if (status === 'error') {
    return <LoadFailure message="This video didn’t play." onRetry={onRetry} />;
  }
  return <VideoView player={player} aria-label={label} contentFit="contain" style={styles.video} />;
}

/** Shows the poster, and plays the video while its page `isActive`. */
export function VideoPage({ media, label, isActive }) {
  const insets = useSafeAreaInsets();
  const poster = useMediaSource(media, 'thumbnail');
  const { source, hasFailed, reloadSource } = useMediaSource(media, 'display');
  const margins = { marginTop: insets.top + TOOLBAR_HEIGHT, marginBottom: insets.bottom + TOOLBAR_HEIGHT };
  return (
    <View style={[styles.fill, margins]}>
      {isActive && source ? (
        <VideoPlayer uri={source.uri} label={label} onRetry={reloadSource} />
      ) : (
        <ImageLayer mediaId={media.id} source={poster.source} contentFit="contain" />
      )}
      {!source && <UploadOverlay media={media} />}
      {hasFailed && <LoadFailure message="This video didn’t load." onRetry={reloadSource} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  video: { width: '100%', height: '100%', position: 'absolute' },
  failure: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    padding: SPACING.xl,
    pointerEvents: 'box-none',
  },
});
