import type { Cell } from '../readers/Sheet.js';
import { InvalidCellError } from './InvalidCellError.js';

// Tabs and line breaks are text, and GS1 barcodes contain the group separator, U+001D.
const ALLOWED_CONTROL_CHARACTERS = ['\t', '\n', '\u001D'];
const FORMULA_ERROR_PATTERN = /^#(N\/A|NAME\?|(DIV\/0|NULL|NUM|REF|VALUE)!)$/;

export function parseText(cell: Cell, maxLength: number): string {
  const text = String(cell);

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
