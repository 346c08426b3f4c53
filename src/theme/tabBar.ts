import { Platform } from 'react-native';

import { spacing } from './metrics';
import { palettes } from './palette';

export const TAB_BAR_HEIGHT = 62;

/** The values of the `tabBarStyle` option that the floating tab bar recognises. */
export const TAB_BAR_STYLES = {
  themed: undefined,
  dark: { backgroundColor: palettes.dark.card },
  hidden: { display: 'none' },
} as const;

/** Android's inset can hold navigation buttons; the upper part of the iOS inset is empty. */
export function getTabBarMargin(bottomInset: number): number {
  const margin = Platform.OS === 'android' ? bottomInset + spacing.sm : bottomInset - spacing.md;
  return Math.max(margin, spacing.md);
}
