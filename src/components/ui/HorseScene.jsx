import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { buildHorseSceneSvg } from '../../theme/horseScene';

const SCENE_SVG = buildHorseSceneSvg({ viewBox: '55 10 290 290' });

export function HorseScene({ size }) {
  return (
    <View aria-hidden style={{ width: size, height: size, borderRadius: size / 2, overflow: 'hidden' }}>
      <SvgXml xml={SCENE_SVG} width={size} height={size} />
    </View>
  );
}
