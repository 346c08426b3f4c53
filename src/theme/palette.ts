export type ColorScheme = 'light' | 'dark';

export type Tone = 'navy' | 'green' | 'blue' | 'amber' | 'slate' | 'red';

interface ToneColors {
  text: string;
  tint: string;
}

export interface Palette {
  page: string;
  card: string;
  inset: string;
  text: string;
  textSecondary: string;
  textMuted: string;
  divider: string;
  outline: string;
  inputBorder: string;
  highlight: string;
  tones: Record<Tone, ToneColors>;
}

export const palettes: Record<ColorScheme, Palette> = {
  light: {
    page: '#F0F2F8',
    card: '#FFFFFF',
    inset: '#E4E8F0',
    text: '#0F1923',
    textSecondary: '#4B5563',
    textMuted: '#5A6675',
    divider: '#EDF0F5',
    outline: '#CDD3DE',
    inputBorder: '#858F9E',
    highlight: '#FDE68A',
    tones: {
      navy: { text: '#1A3C8F', tint: '#EEF2FB' },
      green: { text: '#047857', tint: '#E3F8EE' },
      blue: { text: '#0369A1', tint: '#E0F2FE' },
      amber: { text: '#A84B08', tint: '#FEF3D6' },
      slate: { text: '#475569', tint: '#EDF1F6' },
      red: { text: '#B91219', tint: '#FFECEC' },
    },
  },
  dark: {
    page: '#09111B',
    card: '#151F2C',
    inset: '#22303F',
    text: '#F5F7FB',
    textSecondary: '#C5D0DE',
    textMuted: '#9AA8BA',
    divider: '#273649',
    outline: '#3B4D63',
    inputBorder: '#66788F',
    highlight: '#685624',
    tones: {
      navy: { text: '#8FB3FF', tint: '#1B2C49' },
      green: { text: '#34D399', tint: '#123329' },
      blue: { text: '#7DD3FC', tint: '#122C42' },
      amber: { text: '#F59E0B', tint: '#382C15' },
      slate: { text: '#A7B3C4', tint: '#22303F' },
      red: { text: '#FF6267', tint: '#321B22' },
    },
  },
};

/** Colours that are the same in both schemes: the brand, the header, the camera and label paper. */
export const fixedColors = {
  brand: '#DC1F2E',
  brandDeep: '#A3111D',
  navy: '#1A3C8F',
  headerStart: '#0F1923',
  headerEnd: '#1C2C4A',
  onDark: '#FFFFFF',
  onDarkMuted: '#C5D0DE',
  onDarkOutline: 'rgba(255, 255, 255, 0.24)',
  onDarkFill: 'rgba(0, 0, 0, 0.36)',
  backdrop: 'rgba(4, 9, 16, 0.58)',
  labelInk: '#000000',
  labelPaper: '#FFFFFF',
} as const;

/** Saturated tone colours for bars and stripes, which carry no text. */
export const accentColors: Record<Tone, string> = {
  navy: fixedColors.navy,
  green: '#10B981',
  blue: '#0EA5E9',
  amber: '#F59E0B',
  slate: '#94A3B8',
  red: '#F43F5E',
};
