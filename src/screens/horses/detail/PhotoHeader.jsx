import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useSelector } from 'react-redux';
import { MediaPager } from '../../../components/media/MediaPager';
import { MediaTile } from '../../../components/media/MediaTile';
import { Badge, Button, Logo } from '../../../components/ui';
import { selectHorsePhotos } from '../../../store/media/selectors';
import { selectIsStaff } from '../../../store/session/selectors';
import { createStyles, useTheme } from '../../../theme/theme';

/** Keeps the status bar legible over any photo. */
function StatusBarScrim({ height }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[useStyles().scrim, { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="statusBarScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0.7} />
            <Stop offset="1" stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#statusBarScrim)" />
      </Svg>
    </View>
  );
}

function PhotoPlaceholder({ horseId, height, barHeight }) {
  const navigation = useNavigation();
  const isStaff = useSelector(selectIsStaff);
  return (
    <View style={[useStyles().placeholder, { height, paddingTop: barHeight / 2 }]}>
      <Logo size={height * 0.3} />
      {isStaff && (
        <Button
          title="Add photos"
          icon="camera-plus-outline"
          variant="plain"
          isCompact
          onPress={() => navigation.navigate('HorseEdit', { horseId })}
        />
      )}
    </View>
  );
}

/** The swipeable photos at the top of Horse Detail. `barHeight` is the part under the navigation bar. */
export function PhotoHeader({ horseId, width, height, barHeight }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const photos = useSelector((state) => selectHorsePhotos(state, horseId));
  const [selectedIndex, setSelectedIndex] = useState(0);

  if (photos.length === 0) {
    return <PhotoPlaceholder horseId={horseId} height={height} barHeight={barHeight} />;
  }

  const index = Math.min(selectedIndex, photos.length - 1);
  const renderPhoto = (photo, initialIndex) => (
    <MediaTile
      media={photo}
      isFullSize
      label={`View photo ${initialIndex + 1} of ${photos.length}`}
      onPress={() =>
        navigation.navigate('MediaViewer', { mediaIds: photos.map(({ id }) => id), initialIndex })
      }
      style={styles.photo}
    />
  );

  return (
    <View style={{ height }}>
      <MediaPager
        mediaList={photos}
        index={index}
        width={width}
        height={height}
        renderPage={renderPhoto}
        onIndexChange={setSelectedIndex}
      />
      <StatusBarScrim height={barHeight} />
      {photos.length > 1 && (
        <View aria-hidden style={styles.counter}>
          <Badge label={`${index + 1} / ${photos.length}`} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  photo: { flex: 1, borderRadius: 0 },
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.primaryMuted },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  counter: {
    position: 'absolute',
    right: spacing.lg,
    bottom: radii.card + spacing.md,
    pointerEvents: 'none',
  },
}));
