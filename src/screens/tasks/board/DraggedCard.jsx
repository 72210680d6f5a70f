import { useContext } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createStyles } from '../../../theme/theme';
import { SPACING } from '../../../theme/tokens';
import { TaskCard } from './TaskCard';
import { DragContext } from './useBoardDrag';

// Over the column tabs the card stops following the finger, so that it does not cover them.
const MAX_TAB_OVERLAP = 24;
// A card as wide as the screen would leave it if it followed the finger fully.
const SINGLE_COLUMN_HORIZONTAL_FACTOR = 0.3;

/** The dragged card, drawn above the board at the finger. */
export function DraggedCard() {
  const styles = useStyles();
  const { drag, pointer } = useContext(DragContext);
  const { task, source, startPoint } = drag;
  const { width, lists, listTop } = drag.startGeometry;
  const columnWidth = (width - SPACING.lg) / lists.length;
  const columnIndex = lists.findIndex(({ status }) => status === source.status);
  const frame = {
    top: source.top,
    left: SPACING.lg + columnIndex * columnWidth,
    width: columnWidth - SPACING.lg,
  };
  const horizontalFactor = lists.length === 1 ? SINGLE_COLUMN_HORIZONTAL_FACTOR : 1;
  const minTranslateY = listTop - MAX_TAB_OVERLAP - source.top;

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (pointer.get().x - startPoint.x) * horizontalFactor },
      { translateY: Math.max(minTranslateY, pointer.get().y - startPoint.y) },
      { rotate: '-2deg' },
      { scale: 0.94 },
    ],
  }));

  return (
    <Animated.View aria-hidden style={[styles.card, frame, animatedStyle]}>
      <TaskCard task={task} />
    </Animated.View>
  );
}

const useStyles = createStyles(({ radii, shadows }) => ({
  card: {
    position: 'absolute',
    borderRadius: radii.card,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
