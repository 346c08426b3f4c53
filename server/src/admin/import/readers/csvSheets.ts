import { pipeline } from 'node:stream';
import { CsvError, parse, type CsvErrorCode, type Options } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { CommandError } from '../../cli/CommandError.js';
import { HEADER_SEARCH_ROW_COUNT, MAX_RECORD_KILOBYTES } from '../limits.js';
import { readText } from './readText.js';
import type { Row, Sheet } from './Sheet.js';

const MAX_RECORD_BYTES = MAX_RECORD_KILOBYTES * 1024;

const DELIMITERS = { comma: ',', semicolon: ';', tab: '\t' };

const COMMON_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  trim: true,
};

const QUOTING_REASON = 'has a stray quote. Put the whole cell in quotes, and double those inside';
const REASONS: Partial<Record<CsvErrorCode, string>> = {
  CSV_MAX_RECORD_SIZE: `is larger than ${MAX_RECORD_KILOBYTES} KB, or has a quote that is never closed`,
  CSV_QUOTE_NOT_CLOSED: 'has a quote that is never closed',
};

/** Returns one sheet for each supported delimiter. The header row shows which one is right. */
export async function openCsvSheets(filePath: string, encoding: string): Promise<Sheet[]> {
  const leadingText = await readLeadingText(filePath, encoding);

  return Object.entries(DELIMITERS).map(([delimiterName, delimiter]) => ({
    description: `${delimiterName}-separated text`,
    leadingRows: parseLeadingRows(leadingText, delimiter),
    readRows: () => readRows(filePath, encoding, delimiter),
  }));
}

async function readLeadingText(filePath: string, encoding: string): Promise<string> {
  let text = '';
  for await (const chunk of readText(filePath, encoding)) {
    text += chunk;
    if (text.length > MAX_RECORD_BYTES) {
      break;
    }
  }
  return text;
}

function parseLeadingRows(text: string, delimiter: string): Row[] {
  // Valid quoting is malformed under a wrong delimiter. readRows reports the real errors.
  const records = parseSync(text, {
    ...COMMON_OPTIONS,
    delimiter,
    relax_quotes: true,
    skip_records_with_error: true,
    to: HEADER_SEARCH_ROW_COUNT,
  });
  return records.map((cells, index) => ({ rowNumber: index + 1, cells }));
}

async function* readRows(
  filePath: string,
  encoding: string,
  delimiter: string,
): AsyncIterable<Row> {
  const parser = parse({ ...COMMON_OPTIONS, delimiter, max_record_size: MAX_RECORD_BYTES });
  // The iterator below throws any error, which leaves nothing for the callback to do.
  const records: AsyncIterable<string[]> = pipeline(
    readText(filePath, encoding),
    parser,
    () => undefined,
  );

  try {
    let rowNumber = 0;
    for await (const cells of records) {
      rowNumber += 1;
      yield { rowNumber, cells };
    }
  } catch (error) {
    if (error instanceof CsvError) {
      const reason = REASONS[error.code] ?? QUOTING_REASON;
      throw new CommandError(`Row ${parser.info.records + 1} ${reason}.`, { cause: error });
    }
    throw error;
  }
}
