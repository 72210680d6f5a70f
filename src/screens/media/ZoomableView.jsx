import { useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const TAP_SCALE = 2.5;
const MAX_SCALE = 5;
const MIN_ZOOMED_SCALE = 1.05;

/** Keeps `offset` within the overflow of a view of `length` at `scale`. */
function clampOffset(offset, length, scale) {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Zooms `children` with a pinch, a double tap or `isZoomed`, and pans them while zoomed. */
export function ZoomableView({ width, height, isZoomed, onZoomChange, children }) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (!isZoomed) {
      scale.set(withTiming(1));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    } else if (scale.get() < MIN_ZOOMED_SCALE) {
      scale.set(withTiming(TAP_SCALE));
    }
  }, [isZoomed, scale, offsetX, offsetY]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const ratio = nextScale / scale.get();
      // The point between the fingers stays where it is.
      offsetX.set(clampOffset(offsetX.get() * ratio + (focalX - width / 2) * (1 - ratio), width, nextScale));
      offsetY.set(
        clampOffset(offsetY.get() * ratio + (focalY - height / 2) * (1 - ratio), height, nextScale),
      );
      scale.set(nextScale);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() >= MIN_ZOOMED_SCALE));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => scheduleOnRN(onZoomChange, !isZoomed));

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={{ width, height, overflow: 'hidden' }}>
        <Animated.View style={[{ width, height }, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
