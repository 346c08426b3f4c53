import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { TAB_BAR_STYLES } from '../theme/tabBar';
import type { TabParamList } from '../types/navigation';

/** Sets the tab bar's style for the current tab while the calling component is mounted. */
export function useTabBarStyle(styleName: keyof typeof TAB_BAR_STYLES): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: TAB_BAR_STYLES[styleName] });
    return () => navigation.setOptions({ tabBarStyle: TAB_BAR_STYLES.themed });
  }, [navigation, styleName]);
}
