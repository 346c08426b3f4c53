import { ceilToGrid, DEFAULT_MARGINS, type Margins, type Size } from '../labels/geometry';
import { getCellGrid } from './cellGrid';
import type { Paper } from './paper';

export function fitsPaper(labelSize: Size, paper: Paper): boolean {
  const { cellSize } = getCellGrid(paper, labelSize);

  return labelSize.widthMm <= cellSize.widthMm && labelSize.heightMm <= cellSize.heightMm;
}

/** Reduces each side that exceeds the paper's cell to the largest whole millimetre that fits. */
export function shrinkToPaper(labelSize: Size, paper: Paper): Size {
  const { cellSize } = getCellGrid(paper, labelSize);

  return {
    widthMm: Math.min(labelSize.widthMm, Math.floor(cellSize.widthMm)),
    heightMm: Math.min(labelSize.heightMm, Math.floor(cellSize.heightMm)),
  };
}

/** Returns the margins that keep a centred label's content inside the paper's printable area. */
export function getLabelMargins(labelSize: Size, paper: Paper): Margins {
  if (paper.kind !== 'roll' || !fitsPaper(labelSize, paper)) {
    return DEFAULT_MARGINS;
  }

  const horizontalOverflowMm = (labelSize.widthMm - paper.printableSize.widthMm) / 2;
  const verticalOverflowMm = (labelSize.heightMm - paper.printableSize.heightMm) / 2;

  return {
    horizontalMm: Math.max(ceilToGrid(horizontalOverflowMm), DEFAULT_MARGINS.horizontalMm),
    verticalMm: Math.max(ceilToGrid(verticalOverflowMm), DEFAULT_MARGINS.verticalMm),
  };
}
