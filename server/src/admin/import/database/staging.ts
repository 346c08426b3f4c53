import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify/sync';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import { ASSET_FIELDS } from '../../csvFormat/assetFields.js';
import type { MappedColumn } from '../columns/mapColumns.js';
import { MAX_PROBLEM_COUNT } from '../limits.js';
import type { Problem } from '../problems.js';
import type { ParsedRow } from '../rows/createRowParser.js';

/** Each chunk of a COPY stream costs one socket write. */
const ROWS_PER_CHUNK = 200;

const SCALAR_FIELDS = ASSET_FIELDS.filter(field => field !== 'barcode_values');

/** Streams the rows into the temporary table staged_assets, and returns how many there are. */
export async function stageAssets(
  client: pg.Client,
  rows: AsyncIterable<ParsedRow>,
): Promise<number> {
  await client.query(
    `CREATE TEMPORARY TABLE staged_assets ON COMMIT DROP AS
     SELECT 0 AS row_number, '[]'::jsonb AS barcodes, ${SCALAR_FIELDS.join(', ')} FROM assets
     WITH NO DATA`,
  );

  const copyStream = client.query(copyFrom('COPY staged_assets FROM STDIN (FORMAT csv)'));
  await pipeline(formatChunks(rows), copyStream);

  // Autovacuum cannot see temporary tables, and the joins that follow need statistics.
  await client.query('ANALYZE staged_assets (code)');
  return copyStream.rowCount;
}

async function* formatChunks(rows: AsyncIterable<ParsedRow>): AsyncIterable<string> {
  let records: unknown[][] = [];

  for await (const { rowNumber, barcodes, values } of rows) {
    records.push([
      rowNumber,
      JSON.stringify(barcodes),
      ...SCALAR_FIELDS.map(field => values[field]),
    ]);
    if (records.length === ROWS_PER_CHUNK) {
      yield stringify(records);
      records = [];
    }
  }
  yield stringify(records);
}

/** Runs in the database, because a set of all codes would grow with the file. */
export async function findDuplicateCodes(
  client: pg.Client,
  { header }: MappedColumn,
): Promise<Problem[]> {
  const { rows } = await client.query<{ code: string; rowNumber: number; firstRowNumber: number }>(
    `SELECT code, row_number AS "rowNumber", first_row_number AS "firstRowNumber"
     FROM (
       SELECT code, row_number, min(row_number) OVER (PARTITION BY code) AS first_row_number
       FROM staged_assets
       WHERE code IS NOT NULL
     ) AS occurrences
     WHERE row_number > first_row_number
     ORDER BY row_number
     LIMIT $1`,
    [MAX_PROBLEM_COUNT],
  );

  return rows.map(({ code, rowNumber, firstRowNumber }) => ({
    rowNumber,
    cell: { header, value: code },
    reason: `is also the code in row ${firstRowNumber}.`,
  }));
}
