import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectUpload } from '../../store/media/selectors';
import { retryUpload } from '../../store/media/thunks';
import { selectIsOnline } from '../../store/session/selectors';
import { createStyles } from '../../theme/theme';
import { Badge, Icon, Text, Touchable } from '../ui';

function OwnUploadStatus({ upload }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);

  if (upload.status === 'failed') {
    return (
      <Touchable label="Retry upload" onPress={() => dispatch(retryUpload(upload.id))} style={styles.retry}>
        <Badge label="Retry" icon="refresh" tone="danger" />
      </Touchable>
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={isOnline ? `Uploading ${upload.kind}` : 'Waiting for a signal to upload'}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={upload.percent}
      style={styles.progress}
    >
      <Icon name="cloud-upload-outline" size={14} color="onMedia" />
      <Text variant="badge" color="onMedia" maxFontSizeMultiplier={1.2}>
        {isOnline ? `${upload.percent}%` : 'Waiting'}
      </Text>
    </View>
  );
}

/** Covers a picture until it is uploaded: progress or Retry for its author, and a placeholder for others. */
export function UploadOverlay({ media }) {
  const styles = useStyles();
  const upload = useSelector((state) => selectUpload(state, media.id));

  if (!['pending', 'failed'].includes(media.uploadState)) {
    return null;
  }
  if (upload) {
    return (
      <View style={styles.overlay}>
        <OwnUploadStatus upload={upload} />
      </View>
    );
  }
  return (
    <View style={[styles.overlay, styles.placeholder]}>
      <Icon name="image-sync-outline" size={24} color="textMuted" />
      <Text variant="badge" color="textMuted" align="center" maxFontSizeMultiplier={1.2}>
        {media.uploadState === 'failed' ? 'Not uploaded' : 'On its way'}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  placeholder: { gap: spacing.xs, backgroundColor: colors.surfaceMuted, pointerEvents: 'none' },
  retry: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.mediaBackground,
    opacity: 0.75,
    pointerEvents: 'none',
  },
}));
