import { Platform } from 'react-native';

import { spacing } from './metrics';
import { palettes } from './palette';

export const TAB_BAR_HEIGHT = 62;

/** A screen that sets this as its `tabBarStyle` option gets the dark tab bar in both themes. */
export const CAMERA_TAB_BAR_STYLE = { backgroundColor: palettes.dark.card };

/** Android's inset can hold navigation buttons; the upper part of the iOS inset is empty. */
export function getTabBarMargin(bottomInset: number): number {
  const margin = Platform.OS === 'android' ? bottomInset + spacing.sm : bottomInset - spacing.md;
  return Math.max(margin, spacing.md);
}
