import { useContext } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyles } from '../../../theme/theme';
import { ANIMATION_DURATION_MS } from '../../../theme/tokens';
import { getRowOffset } from './dragGeometry';
import { DragContext } from './useBoardDrag';

/** The rows of "Next up" follow every task of the column. */
function getRowIndex(columnTasks, item) {
  const index = columnTasks.indexOf(item);
  return index === -1 ? columnTasks.length : index;
}

/** Slides its `children` aside for a dragged card, or shows an empty slot while `item` itself is dragged. */
export function BoardRow({ status, item, children }) {
  const styles = useStyles();
  const { drag, targetStatus, targetIndex } = useContext(DragContext);
  const source = drag?.source;
  const index = drag && getRowIndex(drag.board.columns[status], item);
  const isDragged = drag?.task === item;

  const animatedStyle = useAnimatedStyle(() => {
    if (!source) {
      return { opacity: 1, transform: [{ translateY: 0 }] };
    }
    const target = { status: targetStatus.get(), index: targetIndex.get() };
    if (isDragged) {
      const isSlotCovered =
        getRowOffset({ status, index: index - 1 }, source, target) > 0 ||
        getRowOffset({ status, index: index + 1 }, source, target) < 0;
      return { opacity: isSlotCovered ? 0 : 1, transform: [{ translateY: 0 }] };
    }
    const offset = getRowOffset({ status, index }, source, target);
    return {
      opacity: 1,
      transform: [{ translateY: withTiming(offset, { duration: ANIMATION_DURATION_MS }) }],
    };
  });

  return (
    <Animated.View style={[styles.row, isDragged && styles.slot, animatedStyle]}>
      <View style={isDragged && styles.hidden}>{children}</View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { marginBottom: spacing.md },
  slot: { borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
  hidden: { opacity: 0, pointerEvents: 'none' },
}));
