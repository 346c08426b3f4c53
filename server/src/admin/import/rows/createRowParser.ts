import { MAX_BARCODE_COUNT } from '../../../domain/fields.js';
import { formatCount } from '../../cli/output.js';
import type { AssetField } from '../../csvFormat/assetFields.js';
import { findCostCurrency } from '../cells/cost.js';
import type { Column } from '../cells/createCellParser.js';
import { parseBarcode } from '../cells/identifiers.js';
import { InvalidCellError } from '../cells/InvalidCellError.js';
import { compileBarcodeTemplate } from '../columns/barcodeTemplate.js';
import type { Problem } from '../problems.js';
import type { Cell, Row } from '../readers/Sheet.js';
import type { Table } from '../readers/Table.js';

export interface ParsedRow {
  rowNumber: number;
  /** Lacks the fields whose cells are empty or invalid. */
  values: Partial<Record<AssetField, string>>;
  barcodes: string[];
  problems: Problem[];
}

/** A column, or a barcode template, which acts as a computed column. */
interface FieldSource extends Omit<Column, 'index'> {
  getCell: (cells: Cell[]) => Cell;
}

export function createRowParser(
  table: Table,
  columns: Column[],
  barcodeTemplates: string[],
): (row: Row) => ParsedRow {
  const sources = listFieldSources(table, columns, barcodeTemplates);
  const minCellCount = Math.max(...columns.map(column => column.index)) + 1;
  const headerCount = table.headers.length;

  return ({ rowNumber, cells }) => {
    const row: ParsedRow = { rowNumber, values: {}, barcodes: [], problems: [] };

    // A missing or unquoted delimiter moves every later value into the wrong column.
    if (cells.length < minCellCount || cells.length > headerCount) {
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

function listFieldSources(
  table: Table,
  columns: Column[],
  barcodeTemplates: string[],
): FieldSource[] {
  const columnSources = columns.map<FieldSource>(column => ({
    ...column,
    getCell: cells => cells[column.index] ?? '',
  }));

  const templateSources = barcodeTemplates.map<FieldSource>(template => ({
    header: template,
    field: 'barcode_values',
    getCell: compileBarcodeTemplate(template, table),
    parseCell: parseBarcode,
  }));

  return [...columnSources, ...templateSources];
}

function addField(row: ParsedRow, { header, field, parseCell }: FieldSource, cell: Cell): void {
  try {
    const value = parseCell(cell);
    if (Array.isArray(value)) {
      row.barcodes = [...new Set([...row.barcodes, ...value])];
    } else if (value !== '') {
      row.values[field] = value;
    }

    if (field === 'purchase_cost') {
      row.values.currency ??= findCostCurrency(String(cell));
    }
  } catch (error) {
    if (!(error instanceof InvalidCellError)) {
      throw error;
    }
    const { rowNumber } = row;
    row.problems.push({ rowNumber, cell: { header, value: String(cell) }, reason: error.message });
  }
}
