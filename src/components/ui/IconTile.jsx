import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { Icon } from './Icon';

/** An icon on a tinted rounded square, or on a circle with `isRound`. */
export function IconTile({ icon, tone = 'primary', size = 38, isRound }) {
  const { tones } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * (isRound ? 0.5 : 0.3) };
  return (
    <View style={[styles.tile, shape, { backgroundColor: tones[tone].background }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
