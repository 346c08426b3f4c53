import { fixedColors, palettes } from '../../src/theme/palette';

const MIN_CONTRAST_RATIO = 4.5;
const SURFACES = ['page', 'card', 'inset'] as const;

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('the %s palette', (_scheme, palette) => {
  describe.each(SURFACES)('on the %s surface', surface => {
    it.each(['text', 'textSecondary', 'textMuted'] as const)('%s is readable', color => {
      expect(getContrastRatio(palette[color], palette[surface])).toBeGreaterThan(
        MIN_CONTRAST_RATIO,
      );
    });
  });

  describe.each(Object.entries(palette.tones))('the %s tone', (_tone, { text, tint }) => {
    it.each([
      ['its tint', tint],
      ['a card', palette.card],
      ['the page', palette.page],
    ])('is readable on %s', (_surface, background) => {
      expect(getContrastRatio(text, background)).toBeGreaterThan(MIN_CONTRAST_RATIO);
    });

    it('keeps a red text button readable on its tint', () => {
      expect(getContrastRatio(palette.tones.red.text, tint)).toBeGreaterThan(MIN_CONTRAST_RATIO);
    });
  });

  it('keeps highlighted text readable', () => {
    expect(getContrastRatio(palette.text, palette.highlight)).toBeGreaterThan(MIN_CONTRAST_RATIO);
  });
});

it.each([
  ['onDark', 'brand'],
  ['onDark', 'navy'],
  ['onDarkMuted', 'headerEnd'],
] as const)('the fixed colour %s is readable on %s', (foreground, background) => {
  const ratio = getContrastRatio(fixedColors[foreground], fixedColors[background]);

  expect(ratio).toBeGreaterThan(MIN_CONTRAST_RATIO);
});
