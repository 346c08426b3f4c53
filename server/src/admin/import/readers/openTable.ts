import { statSync } from 'node:fs';
import path from 'node:path';
import { CommandError } from '../../cli/CommandError.js';
import { getCellText } from '../cells/text.js';
import { createFieldLookup } from '../columns/headerAliases.js';
import type { ImportOptions } from '../options.js';
import { openCsvSheets } from './csvSheets.js';
import type { Row, Sheet } from './Sheet.js';
import { openXlsxSheets } from './xlsxSheets.js';

const UNSUPPORTED_EXTENSIONS = ['.xls', '.xlsb', '.xlsm', '.ods', '.numbers'];

/** The header row of a file and the rows below it. */
export interface Table {
  description: string;
  headerRowNumber: number;
  headers: string[];
  /** Leaves out empty rows. Starts from the first data row on every call. */
  readDataRows: () => AsyncIterable<Row>;
}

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

  return sheet.leadingRows.filter(hasContent).map(row => {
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

function createTable(sheet: Sheet, headerRow: Row): Table {
  return {
    description: sheet.description,
    headerRowNumber: headerRow.rowNumber,
    headers: headerRow.cells.map(getCellText),
    async *readDataRows() {
      for await (const row of sheet.readRows()) {
        if (row.rowNumber > headerRow.rowNumber && hasContent(row)) {
          yield row;
        }
      }
    },
  };
}

function hasContent(row: Row): boolean {
  return row.cells.some(cell => getCellText(cell) !== '');
}
