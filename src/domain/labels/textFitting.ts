import type { LabelDesign } from '../templates/labelTemplate';
import type { Size } from './geometry';
import type { LabelContent } from './labelContent';
import { createParagraph, getTextItems, type Paragraph, type TextItem } from './paragraphs';
import { measureHeightMm } from './textLines';

const BASE_SIZE_RANGE_MM = { min: 2.3, max: 9 };
const AREA_WIDTH_EM = 8.5;
const AREA_HEIGHT_EM = 4.5;
const MAX_FOOTER_LINE_COUNT = 2;

/** In order of preference: text shrinks a little, then loses lines, then shrinks further. */
const FIT_ATTEMPTS = [
  ...[4, 3, 2].flatMap(maxLineCount => [1, 0.9, 0.8].map(scale => ({ maxLineCount, scale }))),
  ...[1, 0.9, 0.8, 0.7, 0.6, 0.5, 0.4, 0.3].map(scale => ({ maxLineCount: 1, scale })),
];

function getBaseSizeMm(area: Size): number {
  const sizeMm = Math.min(area.widthMm / AREA_WIDTH_EM, area.heightMm / AREA_HEIGHT_EM);

  return Math.min(Math.max(sizeMm, BASE_SIZE_RANGE_MM.min), BASE_SIZE_RANGE_MM.max);
}

function countTruncated(paragraphs: Paragraph[]): number {
  return paragraphs.filter(paragraph => paragraph.isTruncated).length;
}

/** Returns the first attempt with the fewest truncated items, or null when none fits. */
function fitAllItems(items: TextItem[], area: Size, baseSizeMm: number): Paragraph[] | null {
  let bestFit: Paragraph[] | null = null;

  for (const { maxLineCount, scale } of FIT_ATTEMPTS) {
    const constraints = { baseSizeMm: baseSizeMm * scale, widthMm: area.widthMm, maxLineCount };
    const paragraphs = items.map(item => createParagraph(item, constraints));
    if (measureHeightMm(paragraphs) > area.heightMm) {
      continue;
    }
    if (countTruncated(paragraphs) === 0) {
      return paragraphs;
    }
    if (!bestFit || countTruncated(paragraphs) < countTruncated(bestFit)) {
      bestFit = paragraphs;
    }
  }

  return bestFit;
}

/** Omits items from the end until the rest fit. The code is omitted only if it cannot fit alone. */
function fitItems(items: TextItem[], area: Size, baseSizeMm: number): Paragraph[] {
  if (items.length === 0) {
    return [];
  }

  const paragraphs = fitAllItems(items, area, baseSizeMm);
  if (paragraphs) {
    return paragraphs;
  }

  const codeItem = items.find(item => item.source === 'code');
  const isCodeTooLarge = codeItem !== undefined && !fitAllItems([codeItem], area, baseSizeMm);
  const omittedItem = isCodeTooLarge ? codeItem : items.filter(item => item !== codeItem).at(-1);
  const remainingItems = items.filter(item => item !== omittedItem);
  return fitItems(remainingItems, area, baseSizeMm);
}

/** Fits the design's fields into `area`, then the footer if all of it fits below them. */
export function fitText(design: LabelDesign, content: LabelContent, area: Size): Paragraph[] {
  const baseSizeMm = getBaseSizeMm(area) * design.fontScale;
  const fields = fitItems(getTextItems(content, design.fields), area, baseSizeMm);

  const footer = getTextItems(content, ['footer']).map(item =>
    createParagraph(item, {
      baseSizeMm,
      widthMm: area.widthMm,
      maxLineCount: MAX_FOOTER_LINE_COUNT,
    }),
  );
  const paragraphs = [...fields, ...footer];
  const hasFooterSpace =
    countTruncated(footer) === 0 && measureHeightMm(paragraphs) <= area.heightMm;

  return hasFooterSpace ? paragraphs : fields;
}
