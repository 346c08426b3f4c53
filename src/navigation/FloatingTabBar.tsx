import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../context/ThemeContext';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { radii, shadows } from '../theme/metrics';
import { palettes } from '../theme/palette';
import { getTabBarMargin, TAB_BAR_HEIGHT, TAB_BAR_STYLES } from '../theme/tabBar';
import { TabButton } from './TabButton';

export function FloatingTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const themePalette = usePalette();
  const isKeyboardVisible = useIsKeyboardVisible();

  const focusedRoute = state.routes[state.index];
  const tabBarStyle = focusedRoute && descriptors[focusedRoute.key]?.options.tabBarStyle;
  const palette = tabBarStyle === TAB_BAR_STYLES.dark ? palettes.dark : themePalette;

  if (isKeyboardVisible || tabBarStyle === TAB_BAR_STYLES.hidden) {
    return null;
  }

  function selectTab(route: { key: string; name: string }): void {
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View style={[styles.container, { bottom: getTabBarMargin(insets.bottom) }]}>
      <View
        testID="tab-bar"
        role="tablist"
        style={[styles.capsule, { backgroundColor: palette.card, borderColor: palette.outline }]}
      >
        {state.routes.map(route => (
          <TabButton
            key={route.key}
            name={route.name}
            isSelected={route === focusedRoute}
            palette={palette}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 14, right: 14, pointerEvents: 'box-none' },
  capsule: {
    width: '100%',
    maxWidth: 480,
    height: TAB_BAR_HEIGHT,
    alignSelf: 'center',
    flexDirection: 'row',
    padding: 5,
    borderRadius: radii.pill,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: shadows.floating,
  },
});
