import type { Arrangement, ArrangementInput } from './arrangement';
import { centreOnGrid, getContentSize, type Point, roundToGrid } from './geometry';
import {
  countModulesWithQuietZones,
  getMaxModuleMm,
  MIN_MODULE_MM,
  QUIET_ZONE_MODULES,
} from './symbols';
import { fitText } from './textFitting';
import { measureHeightMm, positionLines } from './textLines';

const MIN_ROW_ASPECT_RATIO = 1.25;

/** The share of the label that the symbol and its quiet zone aim to take. */
const ROW_WIDTH_SHARE = 0.48;
const COLUMN_HEIGHT_SHARE = 0.66;

const MIN_TEXT_WIDTH_MM = 6;

interface QrMetrics {
  moduleMm: number;
  sideMm: number;
  quietZoneMm: number;
  /** The closest that the symbol may be to the label's top left corner. */
  minOrigin: Point;
}

function getQrMetrics({ design, symbol, margins }: ArrangementInput, targetMm: number): QrMetrics {
  const targetModuleMm = roundToGrid(targetMm / countModulesWithQuietZones(symbol));
  const moduleMm = Math.min(
    Math.max(targetModuleMm, MIN_MODULE_MM),
    getMaxModuleMm(symbol, design, margins),
  );
  const quietZoneMm = moduleMm * QUIET_ZONE_MODULES.qr;

  return {
    moduleMm,
    sideMm: moduleMm * symbol.moduleCount,
    quietZoneMm,
    minOrigin: {
      xMm: Math.max(quietZoneMm, margins.horizontalMm),
      yMm: Math.max(quietZoneMm, margins.verticalMm),
    },
  };
}

function positionSymbol({ moduleMm, sideMm, quietZoneMm }: QrMetrics, { xMm, yMm }: Point) {
  const outerSideMm = sideMm + 2 * quietZoneMm;

  return {
    moduleMm,
    symbolBox: { xMm, yMm, widthMm: sideMm, heightMm: sideMm },
    quietZoneBox: {
      xMm: xMm - quietZoneMm,
      yMm: yMm - quietZoneMm,
      widthMm: outerSideMm,
      heightMm: outerSideMm,
    },
  };
}

/** The symbol on the left, with left-aligned text beside it. */
function arrangeRow(input: ArrangementInput): Arrangement {
  const { design, content, margins } = input;
  const metrics = getQrMetrics(input, design.widthMm * ROW_WIDTH_SHARE);
  const symbolXMm = metrics.minOrigin.xMm;
  const symbolYMm = centreOnGrid(metrics.sideMm, design.heightMm, metrics.minOrigin.yMm);

  const textXMm = symbolXMm + metrics.sideMm + metrics.quietZoneMm;
  const rightPaddingMm = (symbolXMm + margins.horizontalMm) / 2;
  const textArea = {
    widthMm: design.widthMm - textXMm - rightPaddingMm,
    heightMm: getContentSize(design, margins).heightMm,
  };
  const paragraphs = textArea.widthMm < MIN_TEXT_WIDTH_MM ? [] : fitText(design, content, textArea);
  const textYMm = (design.heightMm - measureHeightMm(paragraphs)) / 2;

  return {
    ...positionSymbol(metrics, { xMm: symbolXMm, yMm: symbolYMm }),
    paragraphs,
    textLines: positionLines(paragraphs, { xMm: textXMm, yMm: textYMm }, 'start'),
  };
}

/** The symbol at the top, with centred text below it. */
function arrangeColumn(input: ArrangementInput): Arrangement {
  const { design, content, margins } = input;
  const metrics = getQrMetrics(input, design.heightMm * COLUMN_HEIGHT_SHARE);
  const minSymbolYMm = metrics.minOrigin.yMm;
  const textOffsetMm = metrics.sideMm + metrics.quietZoneMm;

  const bottomPaddingMm = (minSymbolYMm + margins.verticalMm) / 2;
  const textArea = {
    widthMm: getContentSize(design, margins).widthMm,
    heightMm: design.heightMm - minSymbolYMm - textOffsetMm - bottomPaddingMm,
  };
  const paragraphs = fitText(design, content, textArea);

  const columnHeightMm = textOffsetMm + measureHeightMm(paragraphs);
  const symbolYMm = centreOnGrid(columnHeightMm, design.heightMm, minSymbolYMm);
  const symbolXMm = centreOnGrid(metrics.sideMm, design.widthMm, metrics.minOrigin.xMm);
  const textOrigin = { xMm: design.widthMm / 2, yMm: symbolYMm + textOffsetMm };

  return {
    ...positionSymbol(metrics, { xMm: symbolXMm, yMm: symbolYMm }),
    paragraphs,
    textLines: positionLines(paragraphs, textOrigin, 'middle'),
  };
}

export function arrangeQrLabel(input: ArrangementInput): Arrangement {
  const { widthMm, heightMm } = input.design;

  return widthMm / heightMm >= MIN_ROW_ASPECT_RATIO ? arrangeRow(input) : arrangeColumn(input);
}
