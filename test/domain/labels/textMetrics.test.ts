import { readFileSync } from 'node:fs';

import { create as parseFont } from 'fontkit';

import fontMetrics from '../../../src/domain/labels/fontMetrics.generated.json';
import { measureTextMm } from '../../../src/domain/labels/textMetrics';

it.each(Object.keys(fontMetrics))('measures with the advance widths in %s.ttf', family => {
  const text = 'Wide illi 14″ Ноутбук Máy chiếu…';
  const font = parseFont(readFileSync(`src/assets/fonts/${family}.ttf`));
  const unitCount = font.glyphsForString(text).reduce((sum, glyph) => sum + glyph.advanceWidth, 0);

  const widthMm = measureTextMm(text, { family, sizeMm: 3 });

  expect(widthMm).toBeCloseTo((3 * unitCount) / font.unitsPerEm);
});

it('measures an ideograph, which the bundled fonts lack, as one em', () => {
  expect(measureTextMm('会议室', { family: 'Inter-Bold', sizeMm: 3 })).toBe(9);
});
