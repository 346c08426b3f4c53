import type { Cell } from '../readers/Sheet.js';

export type SkippedRowKind = 'totals row' | 'repeated header' | 'Homebox location';

const TOTALS_LABEL_PATTERN = /^(grand |sub-?)?totals?:?$/i;
const LOCATION_URL_PATTERN = /\/location\/[\da-f-]{36}$/;

/** Recognises the rows below a header that do not describe an asset. */
export function findSkippedRowKind(cells: Cell[], headers: string[]): SkippedRowKind | undefined {
  if (headers.every((header, index) => header === String(cells[index] ?? ''))) {
    return 'repeated header';
  }
  if (isTotalsRow(cells)) {
    return 'totals row';
  }
  if (LOCATION_URL_PATTERN.test(String(cells[headers.indexOf('HB.url')] ?? ''))) {
    return 'Homebox location';
  }
  return undefined;
}

/** A totals row starts with its label, and has no other words. */
function isTotalsRow(cells: Cell[]): boolean {
  const [firstCell = '', ...otherCells] = cells.filter(cell => cell !== '');

  return (
    TOTALS_LABEL_PATTERN.test(String(firstCell)) &&
    !otherCells.some(cell => /\p{Ll}/u.test(String(cell)))
  );
}
