import { writeFileSync } from 'node:fs';

import { openSync } from 'fontkit';

const FONT_FAMILIES = ['Inter-Bold', 'Inter-Medium', 'JetBrainsMono-SemiBold'];
const OUTPUT_PATH = 'src/domain/labels/fontMetrics.generated.json';

const CODE_POINT_RANGES = {
  basicLatin: [0x20, 0x7e],
  extendedLatin: [0xa1, 0x21b],
  greek: [0x384, 0x3ce],
  cyrillic: [0x400, 0x491],
  vietnamese: [0x1ea0, 0x1ef9],
  punctuation: [0x2010, 0x2026],
  primes: [0x2032, 0x2033],
} as const;

const codePoints = Object.values(CODE_POINT_RANGES).flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index),
);

function readFontMetrics(fontFamily: string) {
  const font = openSync(`src/assets/fonts/${fontFamily}.ttf`);
  if ('fonts' in font) {
    throw new TypeError(`${fontFamily}.ttf must contain one font, received a collection`);
  }

  const supportedCodePoints = codePoints.filter(codePoint => font.hasGlyphForCodePoint(codePoint));

  return {
    unitsPerEm: font.unitsPerEm,
    characters: String.fromCodePoint(...supportedCodePoints),
    advanceWidths: supportedCodePoints.map(
      codePoint => font.glyphForCodePoint(codePoint).advanceWidth,
    ),
  };
}

const entries = FONT_FAMILIES.map(fontFamily => [fontFamily, readFontMetrics(fontFamily)]);
writeFileSync(OUTPUT_PATH, JSON.stringify(Object.fromEntries(entries)));
