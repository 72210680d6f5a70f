import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/theme';

/** The sage waves behind the top of a screen. */
export function WaveBackground({ height = 260 }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.background, { height }]}>
      <Svg width="100%" height="100%" viewBox="0 0 390 260" preserveAspectRatio="none">
        <Path d="M0 0H390V205Q300 250 190 228T0 256Z" fill={colors.primaryMuted} opacity={0.45} />
        <Path d="M0 0H390V100Q300 160 190 142T0 176Z" fill={colors.primaryMuted} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
