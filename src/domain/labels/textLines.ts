import type { Point } from './geometry';
import type { Paragraph } from './paragraphs';
import type { LabelFont } from './textMetrics';

const LINE_HEIGHT_EM = 1.2;
const ASCENT_EM = 0.96;
const PARAGRAPH_GAP_EM = 0.2;
const FOOTER_GAP_EM = 0.5;

/** `xMm` is the anchor point and `yMm` is the baseline. */
export interface TextLine extends Point {
  text: string;
  font: LabelFont;
  anchor: 'start' | 'middle';
}

function getGapAboveMm({ source, font }: Paragraph, index: number): number {
  if (index === 0) {
    return 0;
  }
  return font.sizeMm * (source === 'footer' ? FOOTER_GAP_EM : PARAGRAPH_GAP_EM);
}

export function measureHeightMm(paragraphs: Paragraph[]): number {
  return paragraphs.reduce(
    (heightMm, paragraph, index) =>
      heightMm +
      getGapAboveMm(paragraph, index) +
      paragraph.lines.length * paragraph.font.sizeMm * LINE_HEIGHT_EM,
    0,
  );
}

/** Stacks the lines of `paragraphs` downwards from `origin`. */
export function positionLines(
  paragraphs: Paragraph[],
  origin: Point,
  anchor: TextLine['anchor'],
): TextLine[] {
  const textLines: TextLine[] = [];
  let topMm = origin.yMm;

  for (const [index, paragraph] of paragraphs.entries()) {
    const { font, lines } = paragraph;
    topMm += getGapAboveMm(paragraph, index);

    for (const text of lines) {
      textLines.push({ text, font, anchor, xMm: origin.xMm, yMm: topMm + font.sizeMm * ASCENT_EM });
      topMm += font.sizeMm * LINE_HEIGHT_EM;
    }
  }

  return textLines;
}
