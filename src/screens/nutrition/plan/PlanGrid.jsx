import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { ScreenList } from '../../../components/ui';
import { FEED_SLOTS } from '../../../domain/nutrition/schema';
import { createStyles } from '../../../theme/theme';
import { HORSE_COLUMN_WIDTH, PlanHeaderRow, PlanRow } from './PlanRow';

const MIN_SLOT_COLUMN_WIDTH = 118;
const LIST_PADDING = { paddingHorizontal: 0 };

/** One vertical list inside one horizontal scroll view, so that the header row and the rows never drift apart. */
export function PlanGrid({ rows, date, onCellPress }) {
  const styles = useStyles();
  const [frameWidth, setFrameWidth] = useState(0);
  const { fontScale } = useWindowDimensions();
  const minWidth = HORSE_COLUMN_WIDTH + FEED_SLOTS.length * MIN_SLOT_COLUMN_WIDTH * Math.min(2, fontScale);
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollX.set(contentOffset.x);
  });

  return (
    <View style={styles.frame}>
      <Animated.ScrollView
        horizontal
        bounces={false}
        overScrollMode="never"
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
        onScroll={handleScroll}
      >
        <View style={{ width: Math.max(minWidth, frameWidth) }}>
          <PlanHeaderRow scrollX={scrollX} />
          <ScreenList
            data={rows}
            renderItem={({ item }) => (
              <PlanRow row={item} date={date} scrollX={scrollX} onCellPress={onCellPress} />
            )}
            ItemSeparatorComponent={null}
            contentContainerStyle={LIST_PADDING}
          />
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  frame: {
    flex: 1,
    marginLeft: spacing.lg,
    borderTopLeftRadius: radii.card,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
