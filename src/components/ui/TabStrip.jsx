import { useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { createStyles } from '../../theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

// The part of the previous tabs that stays visible when the strip scrolls to the selected one.
const LEADING_OFFSET = 120;

/** Underlined tabs that scroll sideways. `options` are `{ value, label }`. */
export function TabStrip({ options, value, onChange }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const [tabOffsets, setTabOffsets] = useState({});
  const selectedOffset = tabOffsets[value] ?? 0;

  useEffect(() => {
    scrollRef.current.scrollTo({ x: Math.max(0, selectedOffset - LEADING_OFFSET) });
  }, [selectedOffset]);

  function storeOffset(option, { x }) {
    setTabOffsets((offsets) => ({ ...offsets, [option.value]: x }));
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={(event) => storeOffset(option, event.nativeEvent.layout)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'primary' : 'textMuted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  content: { gap: 14, paddingHorizontal: spacing.lg },
  tab: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary },
}));
