import { Text as NativeText } from 'react-native';
import { useTheme } from '../../theme/theme';

/** `variant` is a key of the typography tokens and `color` a key of the colour tokens. */
export function Text({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const { colors, typography } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
