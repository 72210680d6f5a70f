import { selectionAsync } from 'expo-haptics';
import { View } from 'react-native';
import { createStyles } from '../../theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `options` are `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();

  function selectOption(option) {
    selectionAsync();
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => selectOption(option)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  track: {
    paddingHorizontal: 3,
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flex: 1, minHeight: sizes.touchTarget, paddingVertical: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.control - 3,
  },
  selected: { backgroundColor: colors.segment, boxShadow: shadows.raised },
}));
