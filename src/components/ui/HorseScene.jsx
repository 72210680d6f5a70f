import { useId } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { buildHorseSceneSvg } from '../../theme/horseScene';

export function HorseScene({ size }) {
  const sceneSvg = buildHorseSceneSvg({ viewBox: '55 10 290 290', idPrefix: useId() });
  return (
    <View aria-hidden style={{ width: size, height: size, borderRadius: size / 2, overflow: 'hidden' }}>
      <SvgXml xml={sceneSvg} width={size} height={size} />
    </View>
  );
}
