import { A4_SIZE, LETTER_SIZE, type SheetPaper } from './paper';

/**
 * Compiled from the gLabels, Snipe-IT and Homebox definitions, which differ by up to 1.5 mm.
 * The print offset corrects the remaining error.
 */
export const SHEETS: SheetPaper[] = [
  {
    kind: 'sheet',
    id: 'avery-l7160',
    name: 'Avery L7160',
    pageSize: A4_SIZE,
    cellSize: { widthMm: 63.5, heightMm: 38.1 },
    columnCount: 3,
    rowCount: 7,
    origin: { xMm: 7.21, yMm: 15.15 },
    pitch: { xMm: 66.04, yMm: 38.1 },
  },
  {
    kind: 'sheet',
    id: 'avery-l7163',
    name: 'Avery L7163',
    pageSize: A4_SIZE,
    cellSize: { widthMm: 99.06, heightMm: 38.1 },
    columnCount: 2,
    rowCount: 7,
    origin: { xMm: 4.67, yMm: 15.19 },
    pitch: { xMm: 101.6, yMm: 38.1 },
  },
  {
    kind: 'sheet',
    id: 'avery-l7651',
    name: 'Avery L7651',
    pageSize: A4_SIZE,
    cellSize: { widthMm: 38.1, heightMm: 21.2 },
    columnCount: 5,
    rowCount: 13,
    origin: { xMm: 4.7, yMm: 10.9 },
    pitch: { xMm: 40.6, yMm: 21.2 },
  },
  {
    kind: 'sheet',
    id: 'avery-l6009',
    name: 'Avery L6009',
    pageSize: A4_SIZE,
    cellSize: { widthMm: 45.7, heightMm: 21.2 },
    columnCount: 4,
    rowCount: 12,
    origin: { xMm: 9.8, yMm: 21.4 },
    pitch: { xMm: 48.26, yMm: 21.2 },
  },
  {
    kind: 'sheet',
    id: 'avery-5160',
    name: 'Avery 5160',
    pageSize: LETTER_SIZE,
    cellSize: { widthMm: 66.675, heightMm: 25.4 },
    columnCount: 3,
    rowCount: 10,
    origin: { xMm: 4.76, yMm: 12.7 },
    pitch: { xMm: 69.85, yMm: 25.4 },
  },
  {
    kind: 'sheet',
    id: 'avery-5163',
    name: 'Avery 5163',
    pageSize: LETTER_SIZE,
    cellSize: { widthMm: 101.6, heightMm: 50.8 },
    columnCount: 2,
    rowCount: 5,
    origin: { xMm: 3.97, yMm: 12.7 },
    pitch: { xMm: 106.36, yMm: 50.8 },
  },
];
