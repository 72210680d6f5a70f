import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { CountBadge, Icon, Logo, Text, Touchable } from '../components/ui';
import { createStyles } from '../theme/theme';
import { SPACING } from '../theme/tokens';

const ICON_SIZE = 24;

function TabButton({ tab, isSelected, isRail, onPress }) {
  const styles = useStyles();
  const badgeCount = useSelector((state) => tab.selectBadgeCount?.(state) ?? 0);
  const color = isSelected ? 'primary' : 'textMuted';
  return (
    <Touchable
      role="tab"
      label={badgeCount > 0 ? `${tab.name}, ${badgeCount} unread` : tab.name}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.button, !isRail && styles.barButton]}
    >
      <View collapsable={false} style={[styles.pill, isSelected && styles.selectedPill]}>
        {tab.icon ? (
          <Icon name={tab.icon} size={ICON_SIZE} color={color} />
        ) : (
          <Logo size={ICON_SIZE} color={color} />
        )}
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <Text variant="badge" color={color} maxFontSizeMultiplier={1.3}>
        {tab.name}
      </Text>
    </Touchable>
  );
}

/** The bottom tab bar, or with `isRail` the rail at the left of a tablet. */
export function TabBar({ tabs, isRail, state, navigation, insets }) {
  const styles = useStyles();
  const style = isRail
    ? [styles.rail, { paddingTop: insets.top + SPACING.xl, paddingLeft: insets.left }]
    : [styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }];
  return (
    <View role="tablist" style={style}>
      {tabs.map((tab) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isRail={isRail}
          isSelected={state.routes[state.index].name === tab.name}
          onPress={() => navigation.navigate(tab.name)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  rail: { gap: spacing.lg, borderRightWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  button: { minWidth: 88, alignItems: 'center', gap: 2 },
  barButton: { flex: 1, minWidth: 0 },
  pill: { width: 56, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
  selectedPill: { backgroundColor: colors.primaryMuted },
  badge: { position: 'absolute', top: -4, right: 2 },
}));
