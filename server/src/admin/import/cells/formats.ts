import type { AssetField } from '../../csvFormat/assetFields.js';
import type { ImportOptions } from '../options.js';
import type { Cell } from '../readers/Sheet.js';
import { DECIMAL_SEPARATORS, formatCost, parseCost, type DecimalSeparator } from './cost.js';
import { DATE_ORDERS, parseDate, parseTimestamp, type DateOrder } from './date.js';
import { InvalidCellError } from './InvalidCellError.js';
import { getCellText } from './text.js';

/** One way to write dates or costs. */
export interface CellFormat {
  valueName: 'date' | 'amount';
  /** Such as "day-first" or "decimal comma". */
  description: string;
  /** The command-line option that selects this format. */
  option: string;
  /** Returns undefined for a cell that is not in this format. */
  parse: (cell: Cell) => string | undefined;
}

/** Lists the formats that the options allow for a field. Only dates and costs have any. */
export function listFormats(field: AssetField, options: ImportOptions): CellFormat[] {
  const dateOrders = options.dateOrder ? [options.dateOrder] : DATE_ORDERS;
  const separators = options.decimalSeparator ? [options.decimalSeparator] : DECIMAL_SEPARATORS;

  switch (field) {
    case 'assigned_at':
    case 'purchase_date':
    case 'warranty_end':
      return dateOrders.map(order => createDateFormat(order, parseDate));
    case 'updated_at':
      return dateOrders.map(order => createDateFormat(order, parseTimestamp));
    case 'purchase_cost':
      return separators.map(createCostFormat);
    default:
      return [];
  }
}

/** Returns the value that all of a column's formats agree on. */
export function parseWithFormats(cell: Cell, formats: CellFormat[]): string {
  const [value, ...otherValues] = new Set(formats.flatMap(format => format.parse(cell) ?? []));

  if (value === undefined) {
    throw new InvalidCellError(describeMismatch(formats));
  }
  if (otherValues.length > 0) {
    const choices = formats.map(format => format.option).join(' or ');
    throw new InvalidCellError(`is ambiguous. Pass ${choices}.`);
  }
  return value;
}

function describeMismatch(formats: CellFormat[]): string {
  const valueName = formats[0]?.valueName ?? 'value';
  const descriptions = formats.map(format => format.description).join(' or ');
  return `is not a valid ${valueName} (${descriptions}).`;
}

function createDateFormat(order: DateOrder, parseInOrder: typeof parseDate): CellFormat {
  return {
    valueName: 'date',
    description: order,
    option: `--date-order ${order}`,
    parse: cell => parseInOrder(getNumericText(cell), order),
  };
}

function createCostFormat(separator: DecimalSeparator): CellFormat {
  return {
    valueName: 'amount',
    description: separator === '.' ? 'decimal point' : 'decimal comma',
    option: `--decimal-separator "${separator}"`,
    parse: cell =>
      typeof cell === 'number' ? formatCost(cell) : parseCost(getNumericText(cell), separator),
  };
}

/** NFKC turns full-width digits and narrow spaces into ASCII. */
function getNumericText(cell: Cell): string {
  return getCellText(cell).normalize('NFKC');
}
