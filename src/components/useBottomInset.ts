import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, HEIGHT } from '../theme';

/** The distance from the bottom of the window at which a bar or a footer ends. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom + 4, 16);
}

/** The bottom padding that lets scrolled content clear the home indicator and the floating tab bar. */
export function useContentBottomPadding(): number {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return useBottomInset() + (isInsideTabs ? HEIGHT.bar + GUTTER : 0);
}
