import type { Box, Size } from '../labels/geometry';
import type { CellGrid, Paper } from './paper';

/** Wider than the unprintable border of office printers. */
const PLAIN_PAGE_MARGIN_MM = 10;
const PLAIN_CELL_GAP_MM = 3;

function createSingleCellGrid(size: Size): CellGrid {
  return {
    pageSize: size,
    cellSize: size,
    columnCount: 1,
    rowCount: 1,
    origin: { xMm: 0, yMm: 0 },
    pitch: { xMm: size.widthMm, yMm: size.heightMm },
  };
}

function createPlainGrid(pageSize: Size, cellSize: Size): CellGrid {
  const pitch = {
    xMm: cellSize.widthMm + PLAIN_CELL_GAP_MM,
    yMm: cellSize.heightMm + PLAIN_CELL_GAP_MM,
  };
  const countFittingCells = (pageLengthMm: number, pitchMm: number) =>
    Math.floor((pageLengthMm - 2 * PLAIN_PAGE_MARGIN_MM + PLAIN_CELL_GAP_MM) / pitchMm);

  return {
    pageSize,
    cellSize,
    columnCount: countFittingCells(pageSize.widthMm, pitch.xMm),
    rowCount: countFittingCells(pageSize.heightMm, pitch.yMm),
    origin: { xMm: PLAIN_PAGE_MARGIN_MM, yMm: PLAIN_PAGE_MARGIN_MM },
    pitch,
  };
}

export function getCellGrid(paper: Paper, { widthMm, heightMm }: Size): CellGrid {
  switch (paper.kind) {
    case 'labelPrinter':
      return createSingleCellGrid({ widthMm, heightMm });
    case 'roll':
      return createSingleCellGrid(paper.cellSize);
    case 'plain':
      return createPlainGrid(paper.pageSize, { widthMm, heightMm });
    case 'sheet':
      return paper;
  }
}

export function countCells(grid: CellGrid): number {
  return grid.columnCount * grid.rowCount;
}

export function getCellBox(grid: CellGrid, cellIndex: number): Box {
  return {
    ...grid.cellSize,
    xMm: grid.origin.xMm + (cellIndex % grid.columnCount) * grid.pitch.xMm,
    yMm: grid.origin.yMm + Math.floor(cellIndex / grid.columnCount) * grid.pitch.yMm,
  };
}
