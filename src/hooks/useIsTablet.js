import { useWindowDimensions } from 'react-native';
import { SIZES } from '../theme/tokens';

export function useIsTablet() {
  return useWindowDimensions().width >= SIZES.tabletMinWidth;
}
