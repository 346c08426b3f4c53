import type { Cell } from '../readers/Sheet.js';

export type SkippedRowKind = 'totals row' | 'repeated header' | 'Homebox location';

const TOTALS_LABEL_PATTERN = /^(grand |sub-?)?totals?:?$/i;
const LOCATION_URL_PATTERN = /\/location\/[\da-f-]{36}$/;

/** Recognises the rows below a header that do not describe an asset. */
export function findSkippedRowKind(
  cells: Cell[],
  headers: string[],
  codeIndex: number,
): SkippedRowKind | undefined {
  if (headers.every((header, index) => header === cells[index])) {
    return 'repeated header';
  }
  if (isTotalsRow(cells, codeIndex)) {
    return 'totals row';
  }
  if (LOCATION_URL_PATTERN.test(String(cells[headers.indexOf('HB.url')] ?? ''))) {
    return 'Homebox location';
  }
  return undefined;
}

/** A totals row has no code of its own, and nothing but its label and figures. */
function isTotalsRow(cells: Cell[], codeIndex: number): boolean {
  const code = cells[codeIndex] ?? '';
  if (code !== '' && !isTotalsLabel(code)) {
    return false;
  }

  const wordCells = cells.filter(cell => cell !== '' && !/\d/.test(String(cell)));
  return wordCells.length === 1 && wordCells.every(isTotalsLabel);
}

function isTotalsLabel(cell: Cell): boolean {
  return TOTALS_LABEL_PATTERN.test(String(cell));
}
