import { ASSET_MAX_LENGTHS } from '../../../domain/fields.js';
import { getAliasKey } from '../aliases.js';
import type { MappedColumn } from '../columns/mapColumns.js';
import type { ImportOptions } from '../options.js';
import type { Cell } from '../readers/Sheet.js';
import { createConditionParser } from './condition.js';
import { checkCostRange } from './cost.js';
import { parseCurrency } from './currency.js';
import { checkNotSerialDate, parseDate, parseTimestamp } from './date.js';
import type { FormatDetector } from './FormatDetector.js';
import { createCostDetector, createDateDetector } from './formats.js';
import { parseBarcode, parseBarcodeList, parseCode, parseIdentifier } from './identifiers.js';
import { createStatusParser } from './status.js';
import { parseText } from './text.js';

export interface CellParser {
  /** Returns a list for a barcode column and '' for a missing value, or throws InvalidCellError. */
  parseCell: (cell: Cell) => string | string[];
  /** Only date and cost columns have one. */
  detector?: FormatDetector;
}

export type Column = MappedColumn & CellParser;

/** What people and accounting formats write for "no value". In a text column it stays text. */
const PLACEHOLDER_PATTERN = /^(|n\/?a|none|null|0000-00-00|\p{Sc}? *[-–—]+)$/iu;

export function createCellParser(
  { field, header }: MappedColumn,
  options: ImportOptions,
): CellParser {
  switch (field) {
    case 'code':
      return { parseCell: parseCode };
    case 'serial_number':
    case 'order_ref':
      return { parseCell: cell => parseIdentifier(cell, ASSET_MAX_LENGTHS[field]) };
    case 'barcode_values':
      // Only Tagbeam's own column is a list. In any other, "|" is part of the barcode.
      return {
        parseCell: getAliasKey(header) === getAliasKey(field) ? parseBarcodeList : parseBarcode,
      };
    case 'status':
      return { parseCell: allowPlaceholder(createStatusParser(options.statusMap ?? [])) };
    case 'condition':
      return { parseCell: allowPlaceholder(createConditionParser(options.conditionMap ?? [])) };
    case 'currency':
      return { parseCell: allowPlaceholder(parseCurrency) };
    case 'purchase_cost':
      return createCostParser(createCostDetector(options.decimalSeparator));
    case 'assigned_at':
    case 'purchase_date':
    case 'warranty_end':
      return createDateParser(createDateDetector(parseDate, options.dateOrder));
    case 'updated_at':
      return createDateParser(createDateDetector(parseTimestamp, options.dateOrder));
    default:
      return { parseCell: cell => parseText(cell, ASSET_MAX_LENGTHS[field]) };
  }
}

function createCostParser(detector: FormatDetector): CellParser {
  const parseCell = allowPlaceholder((_text, cell) => checkCostRange(detector.parseCell(cell)));
  return { parseCell, detector };
}

function createDateParser(detector: FormatDetector): CellParser {
  const parseCell = allowPlaceholder(text => detector.parseCell(checkNotSerialDate(text)));
  return { parseCell, detector };
}

function allowPlaceholder(
  parseValue: (text: string, cell: Cell) => string,
): (cell: Cell) => string {
  return cell => {
    const text = String(cell);
    return PLACEHOLDER_PATTERN.test(text) ? '' : parseValue(text, cell);
  };
}
