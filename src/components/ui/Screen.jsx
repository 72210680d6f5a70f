import { FlashList } from '@shopify/flash-list';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/useBottomInset';
import { createStyles } from '../../theme/theme';
import { SIZES, SPACING } from '../../theme/tokens';
import { ToastOutlet } from './Toast';

// Content can scroll clear of a floating button.
const END_PADDING = SIZES.floatingButton + SPACING.xxl;

/** The root of every screen. On a tablet its content is centred unless `isFullWidth`. */
export function Screen({ background, isFullWidth, hasTopInset = true, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: hasTopInset ? insets.top : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={styles.screen}>
      {background}
      <View style={[styles.body, !isFullWidth && styles.centred, padding]}>{children}</View>
      {footer}
      <ToastOutlet />
    </View>
  );
}

/** Fixed content between the header and the list, such as a search field and chips. */
export function ScreenBlock({ children }) {
  return <View style={useStyles().block}>{children}</View>;
}

export function ScreenScrollView(scrollViewProps) {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + END_PADDING;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.block, { paddingBottom }]}
      {...scrollViewProps}
    />
  );
}

function ListGap() {
  return <View style={useStyles().listGap} />;
}

/** A recycling list of cards. Rows are reused for other items, so they must hold no state of their own. */
export function ScreenList({ contentContainerStyle, ...listProps }) {
  const paddingBottom = useBottomInset() + END_PADDING;
  return (
    <FlashList
      keyExtractor={(item) => item.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={ListGap}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom, ...contentContainerStyle }}
      {...listProps}
    />
  );
}

/** The fixed bar of main actions, passed to `Screen` as `footer`. */
export function ScreenFooter({ children }) {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), SPACING.md);
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <View style={[styles.centred, styles.footerContent]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  centred: { width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
  block: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  listGap: { height: spacing.md },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
