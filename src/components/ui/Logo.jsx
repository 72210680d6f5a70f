import Svg, { Path } from 'react-native-svg';
import { LOGO_PATHS } from '../../theme/logo';
import { useTheme } from '../../theme/theme';

export function Logo({ size, color = 'primary' }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      {LOGO_PATHS.map((pathData, index) => (
        <Path key={index} d={pathData} fill={colors[color]} fillRule="evenodd" />
      ))}
    </Svg>
  );
}
