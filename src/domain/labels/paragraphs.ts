import type { LabelContent, TextSource } from './labelContent';
import { type LabelFont, type LabelFontFamily, measureTextMm } from './textMetrics';
import { type WrappedText, wrapText } from './textWrapping';

/** About 5 pt: 14 dots at 203 dpi. */
const MIN_FONT_SIZE_MM = 1.8;
const FONT_SIZE_STEP_MM = 0.05;

interface ParagraphStyle {
  family: LabelFontFamily;
  relativeSize: number;
  /** The fraction of its size to which text may shrink in order to stay on one line. */
  minShrinkRatio: number;
}

const DETAIL_STYLE: ParagraphStyle = {
  family: 'Inter-Medium',
  relativeSize: 0.85,
  minShrinkRatio: 0.8,
};

const STYLES: Partial<Record<TextSource, ParagraphStyle>> = {
  code: { family: 'JetBrainsMono-SemiBold', relativeSize: 1.25, minShrinkRatio: 0.65 },
  name: { family: 'Inter-Bold', relativeSize: 1, minShrinkRatio: 0.9 },
  footer: { ...DETAIL_STYLE, relativeSize: 0.68 },
};

export interface TextItem {
  source: TextSource;
  text: string;
}

export interface Paragraph extends WrappedText {
  source: TextSource;
  font: LabelFont;
}

interface ParagraphConstraints {
  baseSizeMm: number;
  widthMm: number;
  maxLineCount: number;
}

/** Returns one line per source that has a value, without control characters, which SVG forbids. */
export function getTextItems(content: LabelContent, sources: TextSource[]): TextItem[] {
  return sources
    .map(source => ({
      source,
      text: (content[source] ?? '')
        .normalize('NFC')
        .replace(/[\s\p{Control}]+/gu, ' ')
        .trim(),
    }))
    .filter(item => item.text !== '');
}

function chooseFont(item: TextItem, { baseSizeMm, widthMm }: ParagraphConstraints): LabelFont {
  const { family, relativeSize, minShrinkRatio } = STYLES[item.source] ?? DETAIL_STYLE;
  const preferredSizeMm = baseSizeMm * relativeSize;

  // One step below the exact fit, so that a rounding error cannot wrap the last character.
  const singleLineSizeMm =
    widthMm / measureTextMm(item.text, { family, sizeMm: 1 }) - FONT_SIZE_STEP_MM;
  const sizeMm = Math.max(
    Math.min(preferredSizeMm, singleLineSizeMm),
    preferredSizeMm * minShrinkRatio,
    MIN_FONT_SIZE_MM,
  );

  return { family, sizeMm };
}

export function createParagraph(item: TextItem, constraints: ParagraphConstraints): Paragraph {
  const font = chooseFont(item, constraints);
  // A truncated code could be read as another asset's code.
  const maxLineCount = item.source === 'code' ? Infinity : constraints.maxLineCount;

  return {
    source: item.source,
    font,
    ...wrapText(item.text, font, constraints.widthMm, maxLineCount),
  };
}
