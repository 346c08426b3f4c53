import type { Arrangement, ArrangementInput } from './arrangement';
import { ceilToGrid, centreOnGrid, floorToGrid, getContentSize } from './geometry';
import type { Paragraph } from './paragraphs';
import { getMaxModuleMm, QUIET_ZONE_MODULES } from './symbols';
import { fitText } from './textFitting';
import { measureHeightMm, positionLines } from './textLines';

/** Wider bars make the symbol too long for a scanner's field of view. */
const MAX_MODULE_MM = 0.75;

/** The bars' share of the label height. They take more than `min` when the text leaves space. */
const BAR_HEIGHT_SHARE = { min: 0.33, max: 0.45 };

/** Shares of the label height: the gap between bars and text, and the top and bottom padding. */
const GAP_SHARE = 0.03;
const PADDING_SHARE = 0.06;

/** The code belongs directly under the bars, so the fields chosen before it go above them. */
function splitAroundBars(paragraphs: Paragraph[]): { above: Paragraph[]; below: Paragraph[] } {
  const codeIndex = paragraphs.findIndex(paragraph => paragraph.source === 'code');
  const splitIndex = Math.max(codeIndex, 0);

  return { above: paragraphs.slice(0, splitIndex), below: paragraphs.slice(splitIndex) };
}

export function arrangeCode128Label(input: ArrangementInput): Arrangement {
  const { design, content, symbol, margins } = input;
  const verticalMm = Math.max(margins.verticalMm, design.heightMm * PADDING_SHARE);
  const contentSize = getContentSize(design, { ...margins, verticalMm });
  const gapMm = design.heightMm * GAP_SHARE;
  const paragraphs = fitText(design, content, {
    widthMm: contentSize.widthMm,
    heightMm: contentSize.heightMm - design.heightMm * BAR_HEIGHT_SHARE.min - 2 * gapMm,
  });

  const { above, below } = splitAroundBars(paragraphs);
  const aboveHeightMm = above.length > 0 ? measureHeightMm(above) + gapMm : 0;
  const textHeightMm = aboveHeightMm + gapMm + measureHeightMm(below);
  const barHeightMm = Math.min(
    contentSize.heightMm - textHeightMm,
    design.heightMm * BAR_HEIGHT_SHARE.max,
  );
  const topMm = (design.heightMm - textHeightMm - barHeightMm) / 2;
  const barTopMm = ceilToGrid(topMm + aboveHeightMm);
  const barBottomMm = floorToGrid(topMm + aboveHeightMm + barHeightMm);

  const moduleMm = Math.min(getMaxModuleMm(symbol, design, margins), MAX_MODULE_MM);
  const quietZoneMm = moduleMm * QUIET_ZONE_MODULES.code128;
  const widthMm = moduleMm * symbol.moduleCount;
  const centreXMm = design.widthMm / 2;
  const xMm = centreOnGrid(widthMm, design.widthMm, Math.max(quietZoneMm, margins.horizontalMm));
  const symbolBox = { xMm, yMm: barTopMm, widthMm, heightMm: barBottomMm - barTopMm };

  return {
    moduleMm,
    symbolBox,
    quietZoneBox: { ...symbolBox, xMm: xMm - quietZoneMm, widthMm: widthMm + 2 * quietZoneMm },
    paragraphs,
    textLines: [
      ...positionLines(above, { xMm: centreXMm, yMm: topMm }, 'middle'),
      ...positionLines(below, { xMm: centreXMm, yMm: barBottomMm + gapMm }, 'middle'),
    ],
  };
}
