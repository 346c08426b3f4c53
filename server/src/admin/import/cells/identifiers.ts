import { ASSET_MAX_LENGTHS, MAX_BARCODE_LENGTH } from '../../../domain/fields.js';
import { splitBarcodes } from '../../csvFormat/barcodeList.js';
import type { Cell } from '../readers/Sheet.js';
import { InvalidCellError } from './InvalidCellError.js';
import { parseText } from './text.js';

/** The plus sign tells 8.93901E+18 from a real serial number such as 12E345. */
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;

/** Parses text in which every digit matters, such as a serial number. */
export function parseIdentifier(cell: Cell, maxLength: number): string {
  if (SCIENTIFIC_NOTATION_PATTERN.test(String(cell))) {
    throw new InvalidCellError(
      'was damaged by a spreadsheet, which rounded it. Format the column as text and re-enter it.',
    );
  }
  return parseText(cell, maxLength);
}

export function parseCode(cell: Cell): string {
  if (cell === '') {
    throw new InvalidCellError('is empty. Every asset needs a code.');
  }
  return parseIdentifier(cell, ASSET_MAX_LENGTHS.code);
}

/** Returns a list of at most one barcode. */
export function parseBarcode(cell: Cell): string[] {
  return cell === '' ? [] : [parseIdentifier(cell, MAX_BARCODE_LENGTH)];
}

export function parseBarcodeList(cell: Cell): string[] {
  return splitBarcodes(String(cell)).flatMap(parseBarcode);
}
