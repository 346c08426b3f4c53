import fc from 'fast-check';

import { createLabelLayout } from '../../../src/domain/labels/labelLayout';
import { canEncode, checkScannability } from '../../../src/domain/labels/scannability';
import { measureTextMm } from '../../../src/domain/labels/textMetrics';
import { PAPERS } from '../../../src/domain/paper/paperCatalogue';
import { getLabelMargins, shrinkToPaper } from '../../../src/domain/paper/paperFit';
import { CODE_TYPES, LABEL_FIELDS } from '../../../src/domain/templates/labelTemplate';

const RUN_OPTIONS = { seed: 20270109, numRuns: 400 };
const TOLERANCE_MM = 1e-6;

const textArbitrary = fc.oneof(
  fc.lorem({ maxCount: 25 }),
  fc.string({ minLength: 1, maxLength: 100, size: 'max' }),
  fc.string({ minLength: 1, maxLength: 100, size: 'max', unit: 'binary' }),
  fc.string({ minLength: 1, unit: 'grapheme' }),
);

const contentArbitrary = fc.record({
  ...Object.fromEntries(LABEL_FIELDS.map(field => [field, fc.option(textArbitrary)])),
  footer: fc.option(textArbitrary),
  code: fc.oneof(fc.stringMatching(/^[A-Z0-9-]{1,40}$/), textArbitrary),
});

const sizeArbitrary = fc.oneof(fc.integer({ min: 20, max: 40 }), fc.integer({ min: 20, max: 150 }));

const designArbitrary = fc.record({
  widthMm: sizeArbitrary,
  heightMm: sizeArbitrary,
  codeType: fc.constantFrom(...CODE_TYPES),
  fields: fc.shuffledSubarray([...LABEL_FIELDS], { minLength: 1, maxLength: 5 }),
  fontScale: fc.double({ min: 0.8, max: 1.5, noNaN: true }),
});

const labelArbitrary = fc
  .tuple(designArbitrary, contentArbitrary, fc.constantFrom(...PAPERS))
  .filter(([design, content]) => canEncode(design.codeType, content.code))
  .map(([template, content, paper]) => {
    const design = { ...template, ...shrinkToPaper(template, paper) };
    const margins = getLabelMargins(design, paper);
    return { design, content, margins, layout: createLabelLayout(design, content, margins) };
  });

function checkEveryLabel(assertLabel) {
  fc.assert(fc.property(labelArbitrary, assertLabel), RUN_OPTIONS);
}

function getLineEdges({ text, font, anchor, xMm, yMm }) {
  const widthMm = measureTextMm(text, font);
  const left = anchor === 'middle' ? xMm - widthMm / 2 : xMm;

  return {
    left,
    right: left + widthMm,
    top: yMm - 0.96 * font.sizeMm,
    bottom: yMm + 0.24 * font.sizeMm,
  };
}

function getSymbolEdges({ symbolBox: { xMm, yMm, widthMm, heightMm } }) {
  return { left: xMm, right: xMm + widthMm, top: yMm, bottom: yMm + heightMm };
}

function getLabelEdges({ widthMm, heightMm }) {
  return { left: 0, right: widthMm, top: 0, bottom: heightMm };
}

function expandEdges({ left, right, top, bottom }, xMm, yMm) {
  return { left: left - xMm, right: right + xMm, top: top - yMm, bottom: bottom + yMm };
}

function getQuietZoneEdges(layout) {
  const [xModules, yModules] = layout.symbol.codeType === 'qr' ? [4, 4] : [10, 0];

  return expandEdges(
    getSymbolEdges(layout),
    xModules * layout.moduleMm,
    yModules * layout.moduleMm,
  );
}

function isInside(inner, outerEdges) {
  const { left, right, top, bottom } = expandEdges(outerEdges, TOLERANCE_MM, TOLERANCE_MM);

  return inner.left >= left && inner.right <= right && inner.top >= top && inner.bottom <= bottom;
}

function isOverlapping(first, secondEdges) {
  const { left, right, top, bottom } = expandEdges(secondEdges, -TOLERANCE_MM, -TOLERANCE_MM);

  return first.left < right && first.right > left && first.top < bottom && first.bottom > top;
}

describe('for any valid template, text and paper', () => {
  it('keeps the symbol and the text inside the margins', () => {
    checkEveryLabel(({ layout, margins }) => {
      const bounds = expandEdges(getLabelEdges(layout), -margins.horizontalMm, -margins.verticalMm);
      const allEdges = [getSymbolEdges(layout), ...layout.textLines.map(getLineEdges)];

      expect(allEdges.filter(edges => !isInside(edges, bounds))).toEqual([]);
    });
  });

  it('keeps the quiet zone inside the label', () => {
    checkEveryLabel(({ layout }) => {
      expect(isInside(getQuietZoneEdges(layout), getLabelEdges(layout))).toBe(true);
    });
  });

  it('keeps the text out of the symbol and its quiet zone', () => {
    checkEveryLabel(({ layout }) => {
      const quietZone = getQuietZoneEdges(layout);
      const allEdges = layout.textLines.map(getLineEdges);

      expect(allEdges.filter(edges => isOverlapping(edges, quietZone))).toEqual([]);
    });
  });

  it('puts the module width and origin of a scannable symbol on the 0.125 mm grid', () => {
    checkEveryLabel(({ layout: { isScannable, moduleMm, symbolBox } }) => {
      fc.pre(isScannable);

      expect([moduleMm % 0.125, symbolBox.xMm % 0.125, symbolBox.yMm % 0.125]).toEqual([0, 0, 0]);
    });
  });

  it('never truncates the code', () => {
    checkEveryLabel(({ layout }) => {
      expect(layout.truncatedFields).not.toContain('code');
    });
  });

  it('agrees with the scannability report', () => {
    checkEveryLabel(({ design, content, margins, layout }) => {
      const { denseCodes } = checkScannability(design, [content.code], margins);

      expect(layout.isScannable).toBe(denseCodes.length === 0);
    });
  });
});
