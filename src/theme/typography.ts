import type { TextStyle } from 'react-native';

/**
 * Each font file carries its PostScript name, so one `fontFamily` resolves on both platforms.
 * Adding `fontWeight` makes Android look for another file and fall back to the system font.
 */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
  mono: 'JetBrainsMono-SemiBold',
} as const;

export const textVariants = {
  display: { fontFamily: fonts.extraBold, fontSize: 36, letterSpacing: -1 },
  headline: { fontFamily: fonts.extraBold, fontSize: 22, letterSpacing: -0.3 },
  title: { fontFamily: fonts.extraBold, fontSize: 18, letterSpacing: -0.2 },
  heading: { fontFamily: fonts.bold, fontSize: 15 },
  button: { fontFamily: fonts.bold, fontSize: 16 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15 },
  body: { fontFamily: fonts.medium, fontSize: 15 },
  paragraph: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: fonts.semiBold, fontSize: 13 },
  caption: { fontFamily: fonts.medium, fontSize: 13 },
  small: { fontFamily: fonts.semiBold, fontSize: 12 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 11,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  code: { fontFamily: fonts.mono, fontSize: 13 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** Limits the OS text scale in bars and badges, where text cannot wrap. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
