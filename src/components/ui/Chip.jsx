import { selectionAsync } from 'expo-haptics';
import { ScrollView, View } from 'react-native';
import { createStyles } from '../../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({ title, count, isSelected, icon, trailingIcon, label, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  const text = count === undefined ? title : `${title} ${count}`;

  function handlePress() {
    selectionAsync();
    onPress();
  }

  return (
    <Touchable
      label={label ?? text}
      aria-selected={Boolean(isSelected)}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.title}>
          {text}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

/** A line of chips that scrolls sideways across the screen's gutters. */
export function ChipRow({ children }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }) {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: 260,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.chip,
    justifyContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.inset,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  title: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
