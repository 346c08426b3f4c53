import type { Cell } from '../readers/Sheet.js';
import { DECIMAL_SEPARATORS, formatCost, parseCost, type DecimalSeparator } from './cost.js';
import type { DateOrder } from './date.js';
import { FormatDetector, type CellFormat } from './FormatDetector.js';

/** Nearly every date such as 31/12/23 is also valid year-first, so that order must be asked for. */
const DETECTABLE_DATE_ORDERS: DateOrder[] = ['day-first', 'month-first'];

/** `fixedOrder` comes from --date-order. */
export function createDateDetector(
  parseInOrder: (text: string, order: DateOrder) => string | undefined,
  fixedOrder: DateOrder | undefined,
): FormatDetector {
  const orders = fixedOrder ? [fixedOrder] : DETECTABLE_DATE_ORDERS;

  const formats = orders.map<CellFormat>(order => ({
    description: order,
    option: `--date-order ${order}`,
    parse: cell => parseInOrder(getNumericText(cell), order),
  }));
  return new FormatDetector('date', formats);
}

/** `fixedSeparator` comes from --decimal-separator. */
export function createCostDetector(fixedSeparator: DecimalSeparator | undefined): FormatDetector {
  const separators = fixedSeparator ? [fixedSeparator] : DECIMAL_SEPARATORS;

  const formats = separators.map<CellFormat>(separator => ({
    description: separator === '.' ? 'decimal point' : 'decimal comma',
    option: `--decimal-separator "${separator}"`,
    parse: cell =>
      typeof cell === 'number' ? formatCost(cell) : parseCost(getNumericText(cell), separator),
  }));
  return new FormatDetector('amount', formats);
}

/** NFKC turns full-width digits and narrow spaces into ASCII. */
function getNumericText(cell: Cell): string {
  return String(cell).normalize('NFKC');
}
