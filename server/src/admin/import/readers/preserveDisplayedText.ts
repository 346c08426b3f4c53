import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

/** A number format such as 00000 or "IT-"00000. Captures its id, its prefix and its zeros. */
const PADDED_FORMAT_PATTERN =
  /<numFmt numFmtId="(\d+)" formatCode="(?:&quot;([^&"]*)&quot;)?(00+)"/g;

/** Captures the cell's address, its style index and its digits. */
const INTEGER_CELL_PATTERN =
  /<c r="(\w+)" s="(\d+)"(?: t="n")?>(?:<f[^<]*(?:<\/f>)?)?<v>(\d+)<\/v>/g;

const ERROR_CELL_PATTERN = /(<c [^>]*)t="e"/g;

type DigitFormatter = (digits: string) => string;

/**
 * Returns a copy of an .xlsx archive in which two kinds of cell are text cells, because
 * read-excel-file would lose what the user sees in them: it reads a formula error such as #N/A as
 * empty, and the code 00042 as 42 when its zeros come from a number format.
 */
export function preserveDisplayedText(archive: Buffer): Buffer {
  const entries = unzipSync(archive);
  const formatters = listFormattersByStyle(strFromU8(entries['xl/styles.xml'] ?? new Uint8Array()));

  for (const [entryPath, content] of Object.entries(entries)) {
    if (entryPath.startsWith('xl/worksheets/')) {
      entries[entryPath] = strToU8(convertCells(strFromU8(content), formatters));
    }
  }
  return Buffer.from(zipSync(entries, { level: 0 }));
}

function listFormattersByStyle(stylesXml: string): (DigitFormatter | undefined)[] {
  const formattersById = new Map<string, DigitFormatter>();
  for (const [, formatId = '', prefix = '', zeros = ''] of stylesXml.matchAll(
    PADDED_FORMAT_PATTERN,
  )) {
    formattersById.set(formatId, digits => prefix + digits.padStart(zeros.length, '0'));
  }

  const cellStylesXml = /<cellXfs.*<\/cellXfs>/s.exec(stylesXml)?.[0] ?? '';
  const styleTags = cellStylesXml.match(/<xf\b[^>]*>/g) ?? [];
  return styleTags.map(tag => formattersById.get(/numFmtId="(\d+)"/.exec(tag)?.[1] ?? ''));
}

function convertCells(sheetXml: string, formatters: (DigitFormatter | undefined)[]): string {
  return sheetXml
    .replace(ERROR_CELL_PATTERN, '$1t="str"')
    .replace(INTEGER_CELL_PATTERN, (cellXml, address: string, style: string, digits: string) => {
      const formatDigits = formatters[Number(style)];
      return formatDigits ? `<c r="${address}" t="str"><v>${formatDigits(digits)}</v>` : cellXml;
    });
}
