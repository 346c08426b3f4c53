import type { Cell } from '../readers/Sheet.js';
import { DECIMAL_SEPARATORS, formatCost, parseCost, type DecimalSeparator } from './cost.js';
import { DATE_ORDERS, type DateOrder } from './date.js';
import { FormatDetector, type CellFormat } from './FormatDetector.js';

/** Nearly every date such as 31/12/23 is valid year-first, but only 24-03-01 may be meant so. */
const ISO_STYLE_PATTERN = /^\d+-\d\d-\d\d/;

/** `fixedOrder` comes from --date-order. */
export function createDateDetector(
  parseInOrder: (text: string, order: DateOrder) => string | undefined,
  fixedOrder: DateOrder | undefined,
): FormatDetector {
  const orders = fixedOrder ? [fixedOrder] : DATE_ORDERS;

  const formats = orders.map<CellFormat>(order => ({
    description: order,
    option: `--date-order ${order}`,
    parse: cell => {
      const text = getNumericText(cell);
      const isPlausible = fixedOrder || order !== 'year-first' || ISO_STYLE_PATTERN.test(text);
      return isPlausible ? parseInOrder(text, order) : undefined;
    },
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
