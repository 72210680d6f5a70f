import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../theme/tokens';
import { Text } from './Text';

const MAX_LETTER_HEIGHT = 22;
const STEP_BY_ACTION = { increment: 1, decrement: -1 };

/** A strip of `letters` at the right of a list. A tap, a slide or a screen reader's swipe selects one. */
export function AlphabetIndex({ letters, onSelect }) {
  const [height, setHeight] = useState(1);
  const [selectedIndex, setSelectedIndex] = useState(0);

  const clampIndex = (index) => Math.min(letters.length - 1, Math.max(0, index));
  const getTouchedIndex = (event) =>
    clampIndex(Math.floor((event.nativeEvent.locationY / height) * letters.length));

  function selectIndex(index) {
    setSelectedIndex(index);
    selectionAsync();
    onSelect(letters[index]);
  }

  function handleMove(event) {
    if (getTouchedIndex(event) !== selectedIndex) {
      selectIndex(getTouchedIndex(event));
    }
  }

  return (
    <View
      accessible
      role="slider"
      aria-label="Jump to letter"
      aria-valuetext={letters[selectedIndex]}
      accessibilityActions={Object.keys(STEP_BY_ACTION).map((name) => ({ name }))}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(clampIndex(selectedIndex + STEP_BY_ACTION[nativeEvent.actionName]))
      }
      hitSlop={{ left: SIZES.touchTarget - SPACING.xxl }}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => selectIndex(getTouchedIndex(event))}
      onResponderMove={handleMove}
      style={[styles.strip, { maxHeight: letters.length * MAX_LETTER_HEIGHT }]}
    >
      {letters.map((letter) => (
        <View key={letter} style={styles.letter}>
          <Text variant="badge" color="primary" allowFontScaling={false}>
            {letter}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // "box-only" makes `locationY` relative to the strip and not to a letter.
  strip: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: SIZES.floatingButton + SPACING.xl,
    width: SPACING.xxl,
    pointerEvents: 'box-only',
  },
  letter: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
