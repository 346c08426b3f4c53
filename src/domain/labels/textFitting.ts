import type { LabelDesign } from '../templates/labelTemplate';
import type { Size } from './geometry';
import type { LabelContent } from './labelContent';
import { createParagraph, getTextItems, type Paragraph, type TextItem } from './paragraphs';
import { measureHeightMm } from './textLines';

/** Before `fontScale`, the font size makes the text area at least this many ems wide and high. */
const MIN_AREA_EM = { width: 8.5, height: 4.5 };
const BASE_SIZE_RANGE_MM = { min: 2.3, max: 9 };

interface FitAttempt {
  maxLineCount: number;
  scale: number;
}

/** A scale of 0 selects the minimum font size. */
const MINIMUM_ATTEMPT: FitAttempt = { maxLineCount: 1, scale: 0 };

const WRAPPED_ATTEMPTS = [4, 3, 2].flatMap(maxLineCount =>
  [1, 0.9, 0.8].map(scale => ({ maxLineCount, scale })),
);

/** In order of preference: text shrinks a little, then loses lines, then shrinks further. */
const ALL_ATTEMPTS = [
  ...WRAPPED_ATTEMPTS,
  ...[1, 0.9, 0.8, 0.7, 0.6, 0.5, 0.4].map(scale => ({ maxLineCount: 1, scale })),
  MINIMUM_ATTEMPT,
];

function getBaseSizeMm(area: Size): number {
  const sizeMm = Math.min(area.widthMm / MIN_AREA_EM.width, area.heightMm / MIN_AREA_EM.height);

  return Math.min(Math.max(sizeMm, BASE_SIZE_RANGE_MM.min), BASE_SIZE_RANGE_MM.max);
}

function countTruncated(paragraphs: Paragraph[]): number {
  return paragraphs.filter(paragraph => paragraph.isTruncated).length;
}

/** Returns the first attempt with the fewest truncated items, or null when none fits. */
function fitItems(
  items: TextItem[],
  area: Size,
  baseSizeMm: number,
  attempts: FitAttempt[],
): Paragraph[] | null {
  let bestFit: Paragraph[] | null = null;

  for (const { maxLineCount, scale } of attempts) {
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
function selectFittingItems(items: TextItem[], area: Size): TextItem[] {
  const canFitItems = (candidates: TextItem[]) =>
    fitItems(candidates, area, 0, [MINIMUM_ATTEMPT]) !== null;

  if (items.length === 0 || canFitItems(items)) {
    return items;
  }

  const oversizedCode = items.find(item => item.source === 'code' && !canFitItems([item]));
  const omittedItem = oversizedCode ?? items.filter(item => item.source !== 'code').at(-1);
  const remainingItems = items.filter(item => item !== omittedItem);
  return selectFittingItems(remainingItems, area);
}

/** Fits the design's fields into `area`, with the footer if it causes no truncation. */
export function fitText(design: LabelDesign, content: LabelContent, area: Size): Paragraph[] {
  const baseSizeMm = getBaseSizeMm(area) * design.fontScale;
  const fieldItems = selectFittingItems(getTextItems(content, design.fields), area);
  const allItems = getTextItems(content, [...design.fields, 'footer']);

  const withoutFooter = fitItems(fieldItems, area, baseSizeMm, ALL_ATTEMPTS) ?? [];
  const withFooter = fitItems(allItems, area, baseSizeMm, WRAPPED_ATTEMPTS);

  return withFooter && countTruncated(withFooter) <= countTruncated(withoutFooter)
    ? withFooter
    : withoutFooter;
}
