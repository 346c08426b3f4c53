import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import type pg from 'pg';
import QueryStream from 'pg-query-stream';
import { ASSET_FIELDS, type AssetField } from '../csvFormat/assetFields.js';
import { joinBarcodes } from '../csvFormat/barcodeList.js';
import { escapeFormula } from '../csvFormat/formulaEscaping.js';

const FETCH_BATCH_SIZE = 500;

type CsvRecord = Record<AssetField, unknown>;

interface AssetRow extends CsvRecord {
  purchase_cost: string | null;
  barcode_values: string[];
  updated_at: Date;
}

/** Streams the assets to `output` as CSV, ordered by code, and returns how many there are. */
export async function exportAssets(
  client: pg.Client,
  orgId: string,
  output: Writable,
): Promise<number> {
  const query = new QueryStream(
    `SELECT ${ASSET_FIELDS.join(', ')} FROM assets WHERE org_id = $1 ORDER BY code`,
    [orgId],
    { batchSize: FETCH_BATCH_SIZE },
  );
  // Without the BOM, Excel reads the file in the system's legacy encoding.
  const stringifier = stringify({
    bom: true,
    header: true,
    columns: ASSET_FIELDS,
    cast: { string: escapeFormula },
  });

  let assetCount = 0;
  async function* formatRows(rows: AsyncIterable<AssetRow>): AsyncIterable<CsvRecord> {
    for await (const row of rows) {
      assetCount += 1;
      yield formatRow(row);
    }
  }

  await pipeline(client.query(query), formatRows, stringifier, output);
  return assetCount;
}

function formatRow(row: AssetRow): CsvRecord {
  return {
    ...row,
    // Leaves two or four decimal places. Three would make "1.234" ambiguous to the importer.
    purchase_cost: row.purchase_cost?.replace(/00$/, ''),
    barcode_values: joinBarcodes(row.barcode_values),
    updated_at: row.updated_at.toISOString(),
  };
}
