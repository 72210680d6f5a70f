import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTablet } from './useIsTablet';

/** Returns the height that the home bar covers on this screen, which is none above a bottom tab bar. */
export function useBottomInset() {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isTablet = useIsTablet();
  const { bottom } = useSafeAreaInsets();
  return isInTab && !isTablet ? 0 : bottom;
}
