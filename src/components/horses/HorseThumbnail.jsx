import { useSelector } from 'react-redux';
import { selectHorsePhotos } from '../../store/media/selectors';
import { useTheme } from '../../theme/theme';
import { MediaImage } from '../media/MediaImage';
import { Logo } from '../ui';

/** The cover photo of a horse in a row, or the logo if it has none. */
export function HorseThumbnail({ horseId, size = 72 }) {
  const { colors } = useTheme();
  const cover = useSelector((state) => selectHorsePhotos(state, horseId)[0]);
  return (
    <MediaImage
      media={cover}
      placeholder={<Logo size={size * 0.55} />}
      style={{ width: size, height: size, borderRadius: size * 0.22, backgroundColor: colors.primaryMuted }}
    />
  );
}
