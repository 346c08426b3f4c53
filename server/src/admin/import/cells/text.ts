import { unescapeFormula } from '../../csvFormat/formulaEscaping.js';
import type { Cell } from '../readers/Sheet.js';
import { InvalidCellError } from './InvalidCellError.js';

// Tabs and line breaks are text, and GS1 barcodes contain the group separator, U+001D.
const ALLOWED_CONTROL_CHARACTERS = ['\t', '\n', '\u001D'];
const FORMULA_ERROR_PATTERN = /^#(N\/A|NAME\?|(DIV\/0|NULL|NUM|REF|VALUE)!)$/;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;

/** Removes the differences that a reader cannot see, so that equal-looking cells are equal. */
export function getCellText(cell: Cell): string {
  const text = String(cell).normalize('NFC').replaceAll('\u00A0', ' ').replace(/\r\n?/g, '\n');
  return unescapeFormula(text.trim()).trim();
}

export function parseText(text: string, maxLength: number): string {
  // PostgreSQL counts code points, of which there are at most text.length.
  if (text.length > maxLength && Array.from(text).length > maxLength) {
    throw new InvalidCellError(`is longer than ${maxLength} characters.`);
  }
  if (text.match(/\p{Cc}/gu)?.some(character => !ALLOWED_CONTROL_CHARACTERS.includes(character))) {
    throw new InvalidCellError('contains a control character.');
  }
  if (FORMULA_ERROR_PATTERN.test(text)) {
    throw new InvalidCellError('is the error of a spreadsheet formula.');
  }
  return text;
}

/** Parses text in which every digit matters, such as a serial number. */
export function parseIdentifier(text: string, maxLength: number): string {
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    throw new InvalidCellError(
      'was damaged by a spreadsheet, which rounded it. Format the column as text and re-enter it.',
    );
  }
  return parseText(text, maxLength);
}
