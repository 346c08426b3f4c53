import { type LabelFont, measureTextMm } from './textMetrics';

const ELLIPSIS = '…';
const CHARACTER_WITH_MARKS_PATTERN = /.\p{Mark}*/gu;
const UP_TO_LAST_BREAK_PATTERN = /^.+[ \-/_]/;

export interface WrappedText {
  lines: string[];
  isTruncated: boolean;
}

/** Returns at least one character, so that wrapping always advances. */
function getFittingPrefix(text: string, font: LabelFont, maxWidthMm: number): string {
  let prefix = '';
  let widthMm = 0;

  for (const [character] of text.matchAll(CHARACTER_WITH_MARKS_PATTERN)) {
    widthMm += measureTextMm(character, font);
    if (widthMm > maxWidthMm && prefix !== '') {
      break;
    }
    prefix += character;
  }

  return prefix;
}

function getFirstLine(text: string, font: LabelFont, maxWidthMm: number): string {
  const prefix = getFittingPrefix(text, font, maxWidthMm);
  const endsAtWordBoundary = prefix === text || text[prefix.length] === ' ';
  if (endsAtWordBoundary) {
    return prefix;
  }

  return UP_TO_LAST_BREAK_PATTERN.exec(prefix)?.[0] ?? prefix;
}

/** Breaks `text` into at most `maxLineCount` lines; an ellipsis replaces any remainder. */
export function wrapText(
  text: string,
  font: LabelFont,
  maxWidthMm: number,
  maxLineCount: number,
): WrappedText {
  const lines: string[] = [];
  let remainder = text;

  while (remainder !== '') {
    const line = getFirstLine(remainder, font, maxWidthMm);
    if (line !== remainder && lines.length === maxLineCount - 1) {
      const prefix = getFittingPrefix(remainder, font, maxWidthMm - measureTextMm(ELLIPSIS, font));
      return { lines: [...lines, prefix.trimEnd() + ELLIPSIS], isTruncated: true };
    }

    lines.push(line.trimEnd());
    remainder = remainder.slice(line.length).trimStart();
  }

  return { lines, isTruncated: false };
}
