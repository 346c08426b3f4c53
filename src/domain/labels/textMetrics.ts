import fontMetrics from './fontMetrics.generated.json';

export type LabelFontFamily = keyof typeof fontMetrics;

export interface LabelFont {
  family: LabelFontFamily;
  sizeMm: number;
}

/** Upper estimates for characters that the phone draws with one of its own fonts. */
const FALLBACK_WIDTHS = [
  { pattern: /\p{Nonspacing_Mark}/u, widthEm: 0 },
  { pattern: /[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Thai}]/u, widthEm: 0.75 },
  { pattern: /\p{Extended_Pictographic}/u, widthEm: 1.4 },
];
const FULL_WIDTH_EM = 1;

function getCharacterWidthEm(character: string, family: LabelFontFamily): number {
  const { characters, advanceWidths, unitsPerEm } = fontMetrics[family];
  const advanceWidth = advanceWidths[characters.indexOf(character)];
  if (advanceWidth !== undefined) {
    return advanceWidth / unitsPerEm;
  }

  return FALLBACK_WIDTHS.find(({ pattern }) => pattern.test(character))?.widthEm ?? FULL_WIDTH_EM;
}

export function measureTextMm(text: string, font: LabelFont): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm += getCharacterWidthEm(character, font.family);
  }

  return widthEm * font.sizeMm;
}
