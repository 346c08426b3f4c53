import { CommandError } from '../../cli/CommandError.js';
import type { Table } from '../readers/Table.js';
import type { Cell } from '../readers/Sheet.js';
import { getColumnIndex } from './mapColumns.js';

const PLACEHOLDER_PATTERN = /\{[^{}]+\}/g;

/** Returns a function that fills in the template, or gives '' when one of its cells is empty. */
export function compileBarcodeTemplate(template: string, table: Table): (cells: Cell[]) => string {
  const placeholders = (template.match(PLACEHOLDER_PATTERN) ?? []).map(text => ({
    text,
    columnIndex: getColumnIndex(table, text.slice(1, -1), '--barcode-template'),
  }));
  if (placeholders.length === 0) {
    throw new CommandError(`--barcode-template "${template}" must name a column, such as {ID}.`);
  }

  return cells => {
    const values = new Map(
      placeholders.map(({ text, columnIndex }) => [text, String(cells[columnIndex] ?? '')]),
    );
    if ([...values.values()].includes('')) {
      return '';
    }
    return template.replace(PLACEHOLDER_PATTERN, text => values.get(text) ?? text);
  };
}
