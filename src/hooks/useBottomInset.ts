import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getTabBarMargin, TAB_BAR_HEIGHT } from '../theme/tabBar';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** The height at the bottom of the screen that the floating tab bar or the home bar covers. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const isKeyboardVisible = useIsKeyboardVisible();

  if (isKeyboardVisible) {
    return 0;
  }
  return isTabScreen ? TAB_BAR_HEIGHT + getTabBarMargin(bottom) : bottom;
}
