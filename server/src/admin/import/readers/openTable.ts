import { statSync } from 'node:fs';
import path from 'node:path';
import { CommandError } from '../../cli/CommandError.js';
import { createFieldLookup, type FieldLookup } from '../columns/headerAliases.js';
import { HEADER_SEARCH_ROW_COUNT } from '../limits.js';
import type { ImportOptions } from '../options.js';
import { openCsvSheets } from './csvSheets.js';
import type { Sheet } from './Sheet.js';
import { createTable, hasContent, type Table } from './Table.js';
import { openXlsxSheets } from './xlsxSheets.js';

const UNSUPPORTED_EXTENSIONS = ['.xls', '.xlsb', '.xlsm', '.ods', '.numbers'];

/** A row that may be the header, with the fields that it names. */
interface Candidate {
  table: Table;
  fields: Set<string>;
}

/** Finds the header: of all leading rows of all sheets, the one that names the most fields. */
export async function openTable(filePath: string, options: ImportOptions): Promise<Table> {
  const extension = path.extname(filePath).toLowerCase();
  assertSupportedFile(filePath, extension);

  const findField = createFieldLookup(options.map ?? []);
  const sheets =
    extension === '.xlsx'
      ? selectAssetSheet(await openXlsxSheets(filePath, options.sheet), findField)
      : await openCsvSheets(filePath, options.encoding);

  const candidates = sheets.flatMap(sheet => listCandidates(sheet, findField));
  const [bestCandidate] = candidates.toSorted(compareCandidates);
  if (!bestCandidate) {
    throw new CommandError(
      `The file has no header: its first ${HEADER_SEARCH_ROW_COUNT} rows are empty.`,
    );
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

/** Keeps the one worksheet that has a code column, or all of them when none has. */
function selectAssetSheet(sheets: Sheet[], findField: FieldLookup): Sheet[] {
  const assetSheets = sheets.filter(sheet =>
    listCandidates(sheet, findField).some(candidate => candidate.fields.has('code')),
  );

  if (assetSheets.length > 1) {
    const descriptions = assetSheets.map(sheet => sheet.description).join(' and ');
    throw new CommandError(
      `The workbook has a code column in ${descriptions}. Choose one with --sheet.`,
    );
  }
  return assetSheets.length === 1 ? assetSheets : sheets;
}

function listCandidates(sheet: Sheet, findField: FieldLookup): Candidate[] {
  const rows = sheet.leadingRows.filter(row => hasContent(row.cells));

  return rows.map(row => {
    const table = createTable(sheet, row);
    return { table, fields: new Set(table.headers.flatMap(header => findField(header) ?? [])) };
  });
}

/** Sorts the best first. Width breaks ties, because a wrong delimiter leaves a row unsplit. */
function compareCandidates(first: Candidate, second: Candidate): number {
  return (
    second.fields.size - first.fields.size ||
    second.table.headers.length - first.table.headers.length
  );
}
