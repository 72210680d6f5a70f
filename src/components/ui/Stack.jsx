import { View } from 'react-native';
import { SPACING } from '../../theme/tokens';

/** A vertical stack. `gap` is a key of the spacing tokens, and `isFlexible` takes the remaining space. */
export function Column({ gap, align, isFlexible, style, ...viewProps }) {
  const layout = { gap: SPACING[gap], alignItems: align, flex: isFlexible ? 1 : undefined };
  return <View style={[layout, style]} {...viewProps} />;
}

/** A horizontal stack, centred vertically unless `align` says otherwise. */
export function Row({ align = 'center', justify, isWrapping, style, ...columnProps }) {
  const layout = { flexDirection: 'row', justifyContent: justify, flexWrap: isWrapping ? 'wrap' : 'nowrap' };
  return <Column align={align} style={[layout, style]} {...columnProps} />;
}
