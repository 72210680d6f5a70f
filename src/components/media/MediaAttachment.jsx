import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectMedia } from '../../store/media/selectors';
import { RADII } from '../../theme/tokens';
import { MediaImage } from './MediaImage';
import { MediaTile } from './MediaTile';

const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 2;

/** The photo of a note or a message, as wide as its parent. A tap opens the viewer. */
export function MediaAttachment({ mediaId, scope, label = 'View photo', onLongPress, style }) {
  const navigation = useNavigation();
  const media = useSelector((state) => selectMedia(state, mediaId, scope));

  if (!media) {
    return <MediaImage style={[{ width: '100%', aspectRatio: 4 / 3, borderRadius: RADII.control }, style]} />;
  }
  const aspectRatio = Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, media.width / media.height));
  return (
    <MediaTile
      media={media}
      label={label}
      onPress={() => navigation.navigate('MediaViewer', { mediaIds: [mediaId] })}
      onLongPress={onLongPress}
      style={[{ width: '100%', aspectRatio }, style]}
    />
  );
}
