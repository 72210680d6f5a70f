import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MediaPager } from '../../components/media/MediaPager';
import { useMediaList } from '../../components/media/useMediaList';
import { MissingRecordScreen } from '../../components/sync/MissingRecordScreen';
import { Badge, IconButton, Row } from '../../components/ui';
import { createStyles, ThemeContext, THEMES } from '../../theme/theme';
import { PhotoPage, VideoPage } from './ViewerPages';

/** Route parameters: `{ mediaIds, initialIndex?, drafts? }`. */
export function MediaViewerScreen({ navigation, route }) {
  const { mediaIds, initialIndex = 0, drafts } = route.params;
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const mediaList = useMediaList(mediaIds, drafts);
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  if (mediaList.length === 0) {
    return <MissingRecordScreen recordName="photo" />;
  }

  const index = Math.min(selectedIndex, mediaList.length - 1);

  function showPage(nextIndex) {
    setSelectedIndex(nextIndex);
    setIsZoomed(false);
  }

  function renderPage(media, pageIndex) {
    const isActive = pageIndex === index;
    return media.kind === 'video' ? (
      <VideoPage media={media} label={`Video ${pageIndex + 1}`} isActive={isActive} />
    ) : (
      <PhotoPage
        media={media}
        label={`Photo ${pageIndex + 1}`}
        width={width}
        height={height}
        isZoomed={isActive && isZoomed}
        onZoomChange={setIsZoomed}
      />
    );
  }

  return (
    <ThemeContext value={THEMES.dark}>
      <View style={styles.viewer}>
        <StatusBar style="light" />
        <MediaPager
          mediaList={mediaList}
          index={index}
          width={width}
          height={height}
          isScrollEnabled={!isZoomed}
          renderPage={renderPage}
          onIndexChange={showPage}
        />
        <Row justify="space-between" style={[styles.toolbar, { top, left, right }]}>
          <IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />
          {mediaList[index].kind === 'photo' && (
            <IconButton
              icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
              label={isZoomed ? 'Zoom out' : 'Zoom in'}
              onPress={() => setIsZoomed(!isZoomed)}
            />
          )}
        </Row>
        {mediaList.length > 1 && (
          <Row justify="space-between" style={[styles.toolbar, { bottom, left, right }]}>
            <IconButton
              icon="chevron-left"
              label="Previous"
              isDisabled={index === 0}
              onPress={() => showPage(index - 1)}
            />
            <Badge label={`${index + 1} of ${mediaList.length}`} />
            <IconButton
              icon="chevron-right"
              label="Next"
              isDisabled={index === mediaList.length - 1}
              onPress={() => showPage(index + 1)}
            />
          </Row>
        )}
      </View>
    </ThemeContext>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  viewer: { flex: 1, backgroundColor: colors.mediaBackground },
  toolbar: {
    position: 'absolute',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    pointerEvents: 'box-none',
  },
}));
