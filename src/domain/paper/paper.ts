import type { Point, Size } from '../labels/geometry';

/** The cells of a page, numbered left to right, then top to bottom. */
export interface CellGrid {
  pageSize: Size;
  cellSize: Size;
  columnCount: number;
  rowCount: number;
  /** The top left corner of the first cell. */
  origin: Point;
  /** The distance between the origins of adjacent cells. */
  pitch: Point;
}

interface PaperIdentity {
  /** Stored in the settings, so it never changes. */
  id: string;
  name: string;
}

/** One page per label, at the template's size. */
interface LabelPrinterPaper extends PaperIdentity {
  kind: 'labelPrinter';
}

export interface RollPaper extends PaperIdentity {
  kind: 'roll';
  cellSize: Size;
  /** Centred on the label. */
  printableSize: Size;
  /** The label feeds short edge first, so the printer expects a portrait page. */
  isRotated: boolean;
}

export interface SheetPaper extends PaperIdentity, CellGrid {
  kind: 'sheet';
}

interface PlainPaper extends PaperIdentity {
  kind: 'plain';
  pageSize: Size;
}

export type Paper = LabelPrinterPaper | RollPaper | SheetPaper | PlainPaper;

export const A4_SIZE: Size = { widthMm: 210, heightMm: 297 };
export const LETTER_SIZE: Size = { widthMm: 215.9, heightMm: 279.4 };
