import type { Size } from '../labels/geometry';
import { A4_SIZE, LETTER_SIZE, type Paper } from './paper';
import { ROLLS } from './rolls';
import { SHEETS } from './sheets';

const LABEL_PRINTER: Paper = { kind: 'labelPrinter', id: 'label-printer', name: 'Label printer' };

export const PAPERS: Paper[] = [
  LABEL_PRINTER,
  { kind: 'plain', id: 'plain-a4', name: 'Plain A4', pageSize: A4_SIZE },
  { kind: 'plain', id: 'plain-letter', name: 'Plain Letter', pageSize: LETTER_SIZE },
  ...SHEETS,
  ...ROLLS,
];

export function getPaper(paperId: string | null): Paper {
  return PAPERS.find(paper => paper.id === paperId) ?? LABEL_PRINTER;
}

interface SizePreset extends Size {
  name: string;
}

/** Template sizes are whole millimetres, so a preset rounds down to fit its paper. */
export const SIZE_PRESETS: SizePreset[] = [...ROLLS, ...SHEETS].map(({ name, cellSize }) => ({
  name,
  widthMm: Math.floor(cellSize.widthMm),
  heightMm: Math.floor(cellSize.heightMm),
}));
