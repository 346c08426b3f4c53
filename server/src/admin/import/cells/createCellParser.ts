import {
  ASSET_MAX_LENGTHS,
  MAX_BARCODE_LENGTH,
  MAX_COST_INTEGER_DIGITS,
} from '../../../domain/fields.js';
import { splitBarcodes } from '../../csvFormat/barcodeList.js';
import { getAliasKey } from '../aliases.js';
import type { Column } from '../columns/detectFormats.js';
import type { ImportOptions } from '../options.js';
import type { Cell } from '../readers/Sheet.js';
import { createConditionParser } from './condition.js';
import { parseCurrency } from './currency.js';
import { parseWithFormats } from './formats.js';
import { InvalidCellError } from './InvalidCellError.js';
import { createStatusParser } from './status.js';
import { getCellText, parseIdentifier, parseText } from './text.js';

/** Returns a list for a barcode column and null for a missing value, or throws InvalidCellError. */
export type CellParser = (cell: Cell) => string | string[] | null;

/** What people and accounting formats write for "no value". In a text column it stays text. */
const PLACEHOLDER_PATTERN = /^(|n\/?a|none|null|unknown|0000-00-00|\p{Sc}? *[-–—]+)$/iu;

export function createCellParser(column: Column, options: ImportOptions): CellParser {
  const { field, formats, header } = column;

  switch (field) {
    case 'code':
      return parseCode;
    case 'serial_number':
    case 'order_ref':
      return cell => parseIdentifier(getCellText(cell), ASSET_MAX_LENGTHS[field]) || null;
    case 'barcode_values':
      return getAliasKey(header) === getAliasKey(field) ? parseBarcodeList : parseSingleBarcode;
    case 'status':
      return allowPlaceholder(createStatusParser(options.statusMap ?? []));
    case 'condition':
      return allowPlaceholder(createConditionParser(options.conditionMap ?? []));
    case 'currency':
      return allowPlaceholder(parseCurrency);
    case 'purchase_cost':
      return allowPlaceholder((_text, cell) => checkCostRange(parseWithFormats(cell, formats)));
    case 'assigned_at':
    case 'purchase_date':
    case 'warranty_end':
    case 'updated_at':
      return allowPlaceholder(text => parseWithFormats(checkNotSerialDate(text), formats));
    default:
      return cell => parseText(getCellText(cell), ASSET_MAX_LENGTHS[field]) || null;
  }
}

function allowPlaceholder(parseValue: (text: string, cell: Cell) => string): CellParser {
  return cell => {
    const text = getCellText(cell);
    return PLACEHOLDER_PATTERN.test(text) ? null : parseValue(text, cell);
  };
}

function parseCode(cell: Cell): string {
  const text = getCellText(cell);
  if (text === '') {
    throw new InvalidCellError('is empty. Every asset needs a code.');
  }
  return parseIdentifier(text, ASSET_MAX_LENGTHS.code);
}

function parseBarcodeList(cell: Cell): string[] {
  return splitBarcodes(getCellText(cell)).map(text => parseIdentifier(text, MAX_BARCODE_LENGTH));
}

export function parseSingleBarcode(cell: Cell): string[] {
  const text = getCellText(cell);
  return text === '' ? [] : [parseIdentifier(text, MAX_BARCODE_LENGTH)];
}

function checkCostRange(cost: string): string {
  if (Math.abs(Number(cost)) >= 10 ** MAX_COST_INTEGER_DIGITS) {
    throw new InvalidCellError(`has more than ${MAX_COST_INTEGER_DIGITS} integer digits.`);
  }
  return cost;
}

function checkNotSerialDate(text: string): string {
  if (/^\d+$/.test(text)) {
    throw new InvalidCellError('is a number, not a date. Format the column as dates.');
  }
  return text;
}
