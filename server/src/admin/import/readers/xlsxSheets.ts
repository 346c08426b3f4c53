import { readFile, stat } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import readExcelFile, { type CellValue, type Sheet as Worksheet } from 'read-excel-file/node';
import { getErrorMessage } from '../../../getErrorMessage.js';
import { CommandError } from '../../cli/CommandError.js';
import {
  HEADER_SEARCH_ROW_COUNT,
  MAX_UNCOMPRESSED_WORKBOOK_MEGABYTES,
  MAX_WORKBOOK_MEGABYTES,
} from '../limits.js';
import { preserveDisplayedText } from './preserveDisplayedText.js';
import type { Cell, Sheet } from './Sheet.js';

const MEGABYTE = 1024 * 1024;

/** A spreadsheet keeps 15 significant digits, so a number this large may have lost some. */
const MIN_INEXACT_NUMBER = 1e15;

/** Returns the worksheet named `sheetName`, or all worksheets when it is undefined. */
export async function openXlsxSheets(filePath: string, sheetName?: string): Promise<Sheet[]> {
  const worksheets = await readWorkbook(filePath);
  if (sheetName === undefined) {
    return worksheets.map(createSheet);
  }

  const worksheet = worksheets.find(({ sheet }) => sheet.toLowerCase() === sheetName.toLowerCase());
  if (!worksheet) {
    const sheetNames = worksheets.map(({ sheet }) => `"${sheet}"`).join(', ');
    throw new CommandError(`The workbook has no sheet "${sheetName}". It has ${sheetNames}.`);
  }
  return [createSheet(worksheet)];
}

async function readWorkbook(filePath: string): Promise<Worksheet[]> {
  const { size } = await stat(filePath);
  if (size > MAX_WORKBOOK_MEGABYTES * MEGABYTE) {
    throw createSizeError(`${MAX_WORKBOOK_MEGABYTES} MB`);
  }

  const archive = await readFile(filePath);
  if (getUncompressedSize(archive) > MAX_UNCOMPRESSED_WORKBOOK_MEGABYTES * MEGABYTE) {
    throw createSizeError(`${MAX_UNCOMPRESSED_WORKBOOK_MEGABYTES} MB when uncompressed`);
  }

  try {
    return await readExcelFile(preserveDisplayedText(archive));
  } catch (error) {
    throw createFormatError(error);
  }
}

/** Adds up the sizes in the ZIP directory, and decompresses nothing. */
function getUncompressedSize(archive: Buffer): number {
  let size = 0;
  try {
    unzipSync(archive, {
      filter: entry => {
        size += entry.originalSize;
        return false;
      },
    });
  } catch (error) {
    throw createFormatError(error);
  }
  return size;
}

function createSizeError(limit: string): CommandError {
  return new CommandError(
    `The workbook is larger than ${limit}. Save it as CSV, which may have any size.`,
  );
}

function createFormatError(cause: unknown): CommandError {
  return new CommandError(
    `The file is not a readable workbook (${getErrorMessage(cause)}). ` +
      'Save it as CSV, or as .xlsx with no password.',
    { cause },
  );
}

function createSheet({ sheet, data }: Worksheet): Sheet {
  const rows = data.map((values, index) => ({
    rowNumber: index + 1,
    cells: values.map(createCell),
  }));

  return {
    description: `sheet "${sheet}"`,
    leadingRows: rows.slice(0, HEADER_SEARCH_ROW_COUNT),
    readRows: () => rows,
  };
}

function createCell(value: CellValue | null): Cell {
  // A date cell has no time zone. The library returns its wall-clock time as UTC.
  if (value instanceof Date) {
    return value.toISOString().replace(/(T00:00:00\.000)?Z$/, '');
  }
  if (typeof value === 'number') {
    return value < MIN_INEXACT_NUMBER ? value : value.toExponential().toUpperCase();
  }
  return String(value ?? '');
}
