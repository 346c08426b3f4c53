import type { ViewStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { control: 12, row: 14, card: 16, sheet: 20, panel: 28, pill: 999 } as const;

export const shadows = {
  card: '0 2px 8px rgba(15, 25, 35, 0.06)',
  floating: '0 6px 20px rgba(15, 25, 35, 0.2)',
} as const;

export const durationsMs = { enter: 240, exit: 160 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Keeps content in one centred column on a tablet. */
export const contentColumn = {
  width: '100%',
  maxWidth: 640,
  alignSelf: 'center',
} satisfies ViewStyle;
