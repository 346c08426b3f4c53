import { unescapeFormula } from '../../csvFormat/formulaEscaping.js';
import type { Cell, Row, Sheet } from './Sheet.js';

/** The header row of a sheet and the rows below it, with normalised cells. */
export interface Table {
  description: string;
  headerRowNumber: number;
  headers: string[];
  /** Leaves out empty rows. Starts from the first data row on every call. */
  readDataRows: () => AsyncIterable<Row>;
}

export function createTable(sheet: Sheet, headerRow: Row): Table {
  return {
    description: sheet.description,
    headerRowNumber: headerRow.rowNumber,
    headers: headerRow.cells.map(normaliseCell).map(String),
    async *readDataRows() {
      for await (const { rowNumber, cells: rawCells } of sheet.readRows()) {
        const cells = rawCells.map(normaliseCell);
        if (rowNumber > headerRow.rowNumber && hasContent(cells)) {
          yield { rowNumber, cells };
        }
      }
    },
  };
}

export async function* readColumn(table: Table, columnIndex: number): AsyncIterable<Cell> {
  for await (const { cells } of table.readDataRows()) {
    yield cells[columnIndex] ?? '';
  }
}

export function hasContent(cells: Cell[]): boolean {
  return cells.some(cell => cell !== '');
}

function normaliseCell(cell: Cell): Cell {
  return typeof cell === 'number' ? cell : unescapeFormula(normaliseText(cell).trim()).trim();
}

/** Removes the differences that a reader cannot see, so that equal-looking cells are equal. */
function normaliseText(text: string): string {
  const isPrintableAscii = /^[ -~]*$/.test(text);
  if (isPrintableAscii) {
    return text;
  }
  return text.normalize('NFC').replaceAll('\u00A0', ' ').replace(/\r\n?/g, '\n');
}
