import { listFormats, type CellFormat } from '../cells/formats.js';
import type { ImportOptions } from '../options.js';
import type { Table } from '../readers/openTable.js';
import type { Cell } from '../readers/Sheet.js';
import type { MappedColumn } from './mapColumns.js';

export interface Column extends MappedColumn {
  /** The formats that fit a date or cost column. Several remain when no cell tells them apart. */
  formats: CellFormat[];
}

/** Reads rows until each column's date order or decimal separator is settled, or the file ends. */
export async function detectFormats(
  table: Table,
  mappedColumns: MappedColumn[],
  options: ImportOptions,
): Promise<Column[]> {
  const columns = mappedColumns.map(column => ({
    ...column,
    formats: listFormats(column.field, options),
  }));

  for await (const { cells } of table.readDataRows()) {
    const unsettledColumns = columns.filter(column => column.formats.length > 1);
    if (unsettledColumns.length === 0) {
      break;
    }

    for (const column of unsettledColumns) {
      column.formats = narrowFormats(column.formats, cells[column.index] ?? '');
    }
  }
  return columns;
}

function narrowFormats(formats: CellFormat[], cell: Cell): CellFormat[] {
  const matchingFormats = formats.filter(format => format.parse(cell) !== undefined);

  // A cell that matches no format says nothing about the column. The row parser reports it.
  return matchingFormats.length > 0 ? matchingFormats : formats;
}
