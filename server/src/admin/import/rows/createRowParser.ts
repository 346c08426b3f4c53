import { MAX_BARCODE_COUNT } from '../../../domain/fields.js';
import { formatCount } from '../../cli/output.js';
import type { AssetField } from '../../csvFormat/assetFields.js';
import { findCostCurrency } from '../cells/cost.js';
import {
  createCellParser,
  parseSingleBarcode,
  type CellParser,
} from '../cells/createCellParser.js';
import { InvalidCellError } from '../cells/InvalidCellError.js';
import { getCellText } from '../cells/text.js';
import { compileBarcodeTemplate } from '../columns/barcodeTemplate.js';
import type { Column } from '../columns/detectFormats.js';
import type { ImportOptions } from '../options.js';
import type { Problem } from '../problems.js';
import type { Table } from '../readers/openTable.js';
import type { Cell, Row } from '../readers/Sheet.js';

export interface ParsedRow {
  rowNumber: number;
  /** Lacks the fields whose cells are empty or invalid. */
  values: Partial<Record<AssetField, string>>;
  barcodes: string[];
  problems: Problem[];
}

/** A column, or a barcode template, which acts as a computed column. */
interface FieldSource {
  header: string;
  field: AssetField;
  getCell: (cells: Cell[]) => Cell;
  parseCell: CellParser;
}

export function createRowParser(
  table: Table,
  columns: Column[],
  options: ImportOptions,
): (row: Row) => ParsedRow {
  const sources = listFieldSources(table, columns, options);
  const minCellCount = Math.max(...columns.map(column => column.index)) + 1;
  const headerCount = table.headers.length;

  return ({ rowNumber, cells }) => {
    const row: ParsedRow = { rowNumber, values: {}, barcodes: [], problems: [] };

    // A missing or unquoted delimiter moves every later value into the wrong column.
    if (cells.length < minCellCount || cells.slice(headerCount).some(cell => cell !== '')) {
      const reason = `has ${formatCount(cells.length, 'cell')}, but the header has ${headerCount}.`;
      return { ...row, problems: [{ rowNumber, reason }] };
    }

    for (const source of sources) {
      addField(row, source, source.getCell(cells));
    }
    if (row.barcodes.length > MAX_BARCODE_COUNT) {
      row.problems.push({ rowNumber, reason: `has more than ${MAX_BARCODE_COUNT} barcodes.` });
    }
    return row;
  };
}

function listFieldSources(table: Table, columns: Column[], options: ImportOptions): FieldSource[] {
  const columnSources = columns.map<FieldSource>(column => ({
    header: column.header,
    field: column.field,
    getCell: cells => cells[column.index] ?? '',
    parseCell: createCellParser(column, options),
  }));

  const templateSources = (options.barcodeTemplate ?? []).map<FieldSource>(template => ({
    header: template,
    field: 'barcode_values',
    getCell: compileBarcodeTemplate(template, table),
    parseCell: parseSingleBarcode,
  }));

  return [...columnSources, ...templateSources];
}

function addField(row: ParsedRow, { header, field, parseCell }: FieldSource, cell: Cell): void {
  try {
    const value = parseCell(cell);
    if (Array.isArray(value)) {
      row.barcodes = [...new Set([...row.barcodes, ...value])];
    } else if (value !== null) {
      row.values[field] = value;
    }

    if (field === 'purchase_cost') {
      row.values.currency ??= findCostCurrency(getCellText(cell));
    }
  } catch (error) {
    if (!(error instanceof InvalidCellError)) {
      throw error;
    }
    const { rowNumber } = row;
    row.problems.push({ rowNumber, cell: { header, value: String(cell) }, reason: error.message });
  }
}
