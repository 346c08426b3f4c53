/** Characters that the server's `unaccent` replaces but that have no Unicode decomposition. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  þ: 'th',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};

const COMBINING_MARKS = /[\u0300-\u036f]/g;

interface TextRange {
  start: number;
  end: number;
}

/** Locates `term` in `text`, ignoring letter case and accents as the server's search does. */
export function findMatchRange(text: string, term: string): TextRange | null {
  const foldedTerm = Array.from(term, foldCharacter).join('');

  // Folding changes lengths, so record the offset in `text` of each folded code unit.
  let foldedText = '';
  const sourceOffsets: number[] = [];
  let offset = 0;
  for (const character of text) {
    const foldedCharacter = foldCharacter(character);
    foldedText += foldedCharacter;
    sourceOffsets.push(...Array<number>(foldedCharacter.length).fill(offset));
    offset += character.length;
  }

  const matchIndex = foldedText.indexOf(foldedTerm);
  const start = sourceOffsets[matchIndex];
  if (start === undefined) {
    return null;
  }
  return { start, end: sourceOffsets[matchIndex + foldedTerm.length] ?? text.length };
}

function foldCharacter(character: string): string {
  const baseCharacter = character.toLowerCase().normalize('NFD').replace(COMBINING_MARKS, '');
  return REPLACEMENTS[baseCharacter] ?? baseCharacter;
}
