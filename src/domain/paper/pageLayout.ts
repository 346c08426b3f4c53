import { type Box, formatSize, type Point, type Size } from '../labels/geometry';
import { countCells, getCellBox, getCellGrid } from './cellGrid';
import type { Paper } from './paper';
import { fitsPaper } from './paperFit';

interface PageLayoutOptions {
  paper: Paper;
  labelSize: Size;
  labelCount: number;
  /** The first free cell of the first page. */
  startIndex: number;
  /** Corrects a printer's sheet feed. Other papers have no cells to align with, and ignore it. */
  sheetOffset: Point;
}

interface LabelPlacement extends Box {
  pageIndex: number;
}

export interface PageLayout {
  pageSize: Size;
  isLandscape: boolean;
  pageCount: number;
  /** One per label, in print order. */
  placements: LabelPlacement[];
  /** Each label is turned by 90°. `pageSize` and `placements` already account for it. */
  isRotated: boolean;
  hasCutLines: boolean;
}

function transposeSize({ widthMm, heightMm }: Size): Size {
  return { widthMm: heightMm, heightMm: widthMm };
}

function transposePlacement({ pageIndex, xMm, yMm, ...size }: LabelPlacement): LabelPlacement {
  return { pageIndex, xMm: yMm, yMm: xMm, ...transposeSize(size) };
}

/** Centres each label, unscaled, in a cell of the paper. */
export function createPageLayout(options: PageLayoutOptions): PageLayout {
  const { paper, labelSize, labelCount, startIndex, sheetOffset } = options;
  const grid = getCellGrid(paper, labelSize);
  const cellCount = countCells(grid);
  if (!fitsPaper(labelSize, paper)) {
    throw new RangeError(`labelSize ${formatSize(labelSize)} exceeds the cells of ${paper.id}`);
  }
  if (startIndex >= cellCount) {
    throw new RangeError(`startIndex ${startIndex} is outside the ${cellCount} cells of a page`);
  }

  const offset = paper.kind === 'sheet' ? sheetOffset : { xMm: 0, yMm: 0 };
  const placements = Array.from({ length: labelCount }, (_, labelIndex) => {
    const cellIndex = startIndex + labelIndex;
    const cell = getCellBox(grid, cellIndex % cellCount);

    return {
      pageIndex: Math.floor(cellIndex / cellCount),
      xMm: cell.xMm + (cell.widthMm - labelSize.widthMm) / 2 + offset.xMm,
      yMm: cell.yMm + (cell.heightMm - labelSize.heightMm) / 2 + offset.yMm,
      widthMm: labelSize.widthMm,
      heightMm: labelSize.heightMm,
    };
  });

  const isRotated = paper.kind === 'roll' && paper.isRotated;
  const pageSize = isRotated ? transposeSize(grid.pageSize) : grid.pageSize;

  return {
    pageSize,
    isLandscape: pageSize.widthMm > pageSize.heightMm,
    pageCount: Math.ceil((startIndex + labelCount) / cellCount),
    placements: isRotated ? placements.map(transposePlacement) : placements,
    isRotated,
    hasCutLines: paper.kind === 'plain',
  };
}
