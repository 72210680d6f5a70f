import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { Column, Logo, Row, Screen, Text } from '../../components/ui';
import { createStyles, useTheme } from '../../theme/theme';

// Keeps the submit button under the focused field above the keyboard.
const KEYBOARD_BOTTOM_OFFSET = 110;

function Hills({ height }) {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={height} viewBox="0 0 390 170" preserveAspectRatio="none">
      <Path d="M0 50Q90 -5 200 30T390 12V170H0Z" fill={colors.hillFar} />
      <Path d="M0 88Q130 50 250 84T390 66V170H0Z" fill={colors.hillMiddle} />
      <Path d="M0 122Q160 94 390 122V170H0Z" fill={colors.hillNear} />
    </Svg>
  );
}

/**
 * The frame of the screens before a stable opens: the brand over hills, then a sheet with `children`.
 * `isCompact` lowers the hills for a long form.
 */
export function AuthLayout({ title, message, isCompact, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Screen isFullWidth hasTopInset={false}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_BOTTOM_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
      >
        <View style={[styles.hero, { paddingTop: insets.top }]}>
          <Column align="center" gap="xs" style={styles.brand}>
            <Row gap="sm">
              <Logo size={46} />
              <Text variant="brand" color="primary" allowFontScaling={false}>
                Forelock
              </Text>
            </Row>
            <Text align="center">Your horses and your team, in one place</Text>
          </Column>
          <Hills height={isCompact ? 90 : 150} />
        </View>
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <Column gap="md" style={styles.content}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            {Boolean(message) && <Text color="textMuted">{message}</Text>}
            {children}
          </Column>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  hero: { backgroundColor: colors.primaryMuted },
  brand: { paddingTop: 40, paddingBottom: spacing.lg, paddingHorizontal: spacing.lg },
  sheet: {
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  content: {
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
}));
