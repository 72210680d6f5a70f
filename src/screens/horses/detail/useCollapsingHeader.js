import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SIZES } from '../../../theme/tokens';

const PHOTO_ASPECT_RATIO = 1.4;
const MAX_PHOTO_WINDOW_FRACTION = 0.52;

/**
 * Tracks a header of photos and a title that scrolls away under the navigation bar.
 * Each new `tabValue` scrolls to the start of its content, with the header open only if `shouldExpand`.
 */
export function useCollapsingHeader({ tabValue, shouldExpand }) {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const [titleHeight, setTitleHeight] = useState(null);
  const [isPhotoHidden, setIsPhotoHidden] = useState(false);
  const [isCollapsed, setIsCollapsed] = useState(false);

  const barHeight = insets.top + SIZES.navigationBar;
  const photoWidth = Math.min(window.width, SIZES.contentMaxWidth) - insets.left - insets.right;
  const photoHeight = Math.round(
    Math.min(photoWidth / PHOTO_ASPECT_RATIO + insets.top, window.height * MAX_PHOTO_WINDOW_FRACTION),
  );
  const isMeasured = titleHeight !== null;
  // The rounded corners of the title overlap the photo.
  const titleOffset = photoHeight - RADII.card - barHeight;
  const collapseOffset = titleOffset + titleHeight;

  const scrollToContent = useEffectEvent(() =>
    scrollRef.current?.scrollTo({
      y: shouldExpand ? 0 : collapseOffset,
      animated: !isMotionReduced && !isCollapsed,
    }),
  );
  useEffect(() => {
    if (isMeasured) {
      scrollToContent();
    }
  }, [tabValue, isMeasured, titleOffset]);

  // A screen that is covered by another can report a height of 0, here and for the title.
  function handleScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    if (layoutMeasurement.height === 0) {
      return;
    }
    setIsPhotoHidden(contentOffset.y >= titleOffset);
    // A scroll offset is rounded to whole pixels.
    setIsCollapsed(isMeasured && contentOffset.y >= collapseOffset - 1);
  }

  return {
    scrollRef,
    barHeight,
    photoWidth,
    photoHeight,
    // Even a short tab can scroll the header away.
    contentMinHeight: window.height - barHeight - SIZES.touchTarget,
    isPhotoHidden,
    isCollapsed,
    handleScroll,
    handleTitleLayout: ({ nativeEvent }) => setTitleHeight(nativeEvent.layout.height || titleHeight),
  };
}
