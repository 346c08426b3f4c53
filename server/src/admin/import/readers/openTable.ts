import { statSync } from 'node:fs';
import path from 'node:path';
import { CommandError } from '../../cli/CommandError.js';
import { createFieldLookup } from '../columns/headerAliases.js';
import type { ImportOptions } from '../options.js';
import { openCsvSheets } from './csvSheets.js';
import type { Sheet } from './Sheet.js';
import { createTable, hasContent, type Table } from './Table.js';
import { openXlsxSheets } from './xlsxSheets.js';

const UNSUPPORTED_EXTENSIONS = ['.xls', '.xlsb', '.xlsm', '.ods', '.numbers'];

interface Candidate {
  table: Table;
  hasCodeColumn: boolean;
  fieldCount: number;
}

/** Finds the header: of all leading rows of all sheets, the one that names the most fields. */
export async function openTable(filePath: string, options: ImportOptions): Promise<Table> {
  const extension = path.extname(filePath).toLowerCase();
  assertSupportedFile(filePath, extension);

  const isWorkbook = extension === '.xlsx';
  const sheets = isWorkbook
    ? await openXlsxSheets(filePath, options.sheet)
    : await openCsvSheets(filePath, options.encoding);

  const candidates = sheets.flatMap(sheet => listCandidates(sheet, options));
  if (isWorkbook) {
    assertOneAssetSheet(candidates);
  }

  const [bestCandidate] = candidates.toSorted(compareCandidates);
  if (!bestCandidate) {
    throw new CommandError('The file is empty: it has no header row.');
  }
  return bestCandidate.table;
}

function assertSupportedFile(filePath: string, extension: string): void {
  // A pipe does not qualify, because the file is read more than once.
  if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
    throw new CommandError(`There is no file at ${filePath}.`);
  }
  if (UNSUPPORTED_EXTENSIONS.includes(extension)) {
    throw new CommandError(`${extension} files are not supported. Save the file as .xlsx or CSV.`);
  }
}

function listCandidates(sheet: Sheet, options: ImportOptions): Candidate[] {
  const findField = createFieldLookup(options.map ?? []);
  const headerRows = sheet.leadingRows.filter(row => hasContent(row.cells));

  return headerRows.map(row => {
    const table = createTable(sheet, row);
    const fields = new Set(table.headers.flatMap(header => findField(header) ?? []));
    return { table, hasCodeColumn: fields.has('code'), fieldCount: fields.size };
  });
}

/** Sorts the best first. Width breaks ties, because a wrong delimiter leaves a row unsplit. */
function compareCandidates(first: Candidate, second: Candidate): number {
  return (
    second.fieldCount - first.fieldCount || second.table.headers.length - first.table.headers.length
  );
}

function assertOneAssetSheet(candidates: Candidate[]): void {
  const descriptions = new Set(
    candidates.filter(candidate => candidate.hasCodeColumn).map(({ table }) => table.description),
  );

  if (descriptions.size > 1) {
    throw new CommandError(
      `The workbook has a code column in ${[...descriptions].join(' and ')}. Choose one with --sheet.`,
    );
  }
}
