import { memo, useEffect, useEffectEvent, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import NativeModal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../../theme/theme';
import { ANIMATION_DURATION_MS } from '../../../theme/tokens';
import { useIsFirstModal } from './ModalQueue';

// iOS cannot present a picker, share sheet or screen while it is still dismissing a modal.
const DISMISSAL_DELAY_MS = 80;

const PROPS_BY_POSITION = {
  bottom: { animationIn: 'slideInUp', animationOut: 'slideOutDown' },
  center: { animationIn: 'fadeIn', animationOut: 'fadeOut' },
};

/** Keeps the last content while the modal animates out, when its caller has already cleared the data. */
const FrozenContent = memo(
  function FrozenContent({ children }) {
    return children;
  },
  (_previousProps, nextProps) => nextProps.isFrozen,
);

function QueuedModal({ isVisible, position, onClose, onHidden, children }) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const durationMs = useReducedMotion() ? 1 : ANIMATION_DURATION_MS;
  const isFirst = useIsFirstModal();
  const [isPresented, setIsPresented] = useState(false);
  const isFinished = !isVisible && !isPresented;
  const reportHidden = useEffectEvent(onHidden);

  useEffect(() => {
    const timer = isFinished ? setTimeout(() => reportHidden(), DISMISSAL_DELAY_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isFinished]);

  return (
    <NativeModal
      {...PROPS_BY_POSITION[position]}
      isVisible={isVisible && isFirst}
      onBackButtonPress={onClose}
      onModalWillShow={() => setIsPresented(true)}
      onModalHide={() => setIsPresented(false)}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      customBackdrop={
        <Pressable
          accessible={false}
          onPress={onClose}
          style={{ flex: 1, backgroundColor: colors.backdrop }}
        />
      }
      backdropOpacity={1}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      navigationBarTranslucent
      style={[styles[position], !isVisible && styles.closing]}
    >
      <FrozenContent isFrozen={!isVisible}>{children}</FrozenContent>
    </NativeModal>
  );
}

/** The one wrapper of react-native-modal. `onHidden` runs once it has left the screen. */
export function Modal({ isVisible, onHidden, ...modalProps }) {
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) {
    setIsMounted(true);
  }

  function handleHidden() {
    setIsMounted(false);
    onHidden?.();
  }

  return isMounted ? <QueuedModal isVisible={isVisible} onHidden={handleHidden} {...modalProps} /> : null;
}

const styles = StyleSheet.create({
  bottom: { margin: 0, justifyContent: 'flex-end' },
  center: { margin: 24, justifyContent: 'center' },
  closing: { pointerEvents: 'none' },
});
