import { ASSET_COLUMNS_SQL, NAME_ORDER_SQL } from '../columns.js';
import { MAX_ITEM_COUNT } from '../schemas.js';

// Both statements take $1 = organisation id and $2 = array of candidate values.

const CANDIDATES_SQL = `
  candidates AS MATERIALIZED (
    SELECT value, normalise_search_text(value) AS value_lc FROM unnest($2::text[]) AS value
  )`;

// MATERIALIZED hides the LIMIT from the planner, which would otherwise expect an early match and
// scan the table instead of the GIN index.
function buildBarcodeMatchSql(valuesSql: string): string {
  return `(
    WITH barcode_matches AS MATERIALIZED (
      SELECT * FROM assets WHERE org_id = $1 AND barcode_values && ${valuesSql}
    )
    SELECT * FROM barcode_matches LIMIT ${MAX_ITEM_COUNT}
  )`;
}

/** Probes the index on `column` once per candidate. Thousands of assets can share a serial. */
function buildColumnMatchSql(column: string, filter = 'true'): string {
  return `(
    SELECT matches.* FROM candidates, LATERAL (
      SELECT * FROM assets
      WHERE org_id = $1 AND ${column} = value_lc AND ${filter}
      ORDER BY code
      LIMIT ${MAX_ITEM_COUNT}
    ) AS matches
  )`;
}

export const FIND_EXACT_MATCHES_SQL = `
  WITH ${CANDIDATES_SQL},
    by_code AS ${buildColumnMatchSql('code_lc', 'code = value')},
    by_barcode AS ${buildBarcodeMatchSql('$2')},
    by_serial AS ${buildColumnMatchSql('serial_lc', 'serial_number = value')}
  SELECT ${ASSET_COLUMNS_SQL}
  FROM (
    SELECT * FROM by_code
    UNION ALL
    SELECT * FROM by_barcode
    WHERE NOT EXISTS (SELECT FROM by_code)
    UNION ALL
    SELECT * FROM by_serial
    WHERE NOT EXISTS (SELECT FROM by_code) AND NOT EXISTS (SELECT FROM by_barcode)
  ) AS matches
  ORDER BY ${NAME_ORDER_SQL}
  LIMIT ${MAX_ITEM_COUNT}`;

// Barcodes have no normalised column, so each candidate is tried in both letter cases.
const BARCODE_CASES_SQL =
  'ARRAY(SELECT unnest(ARRAY[value, upper(value), lower(value)]) FROM candidates)';

export const FIND_SUGGESTIONS_SQL = `
  WITH ${CANDIDATES_SQL}
  SELECT DISTINCT ON (${NAME_ORDER_SQL}) ${ASSET_COLUMNS_SQL}
  FROM (
    ${buildColumnMatchSql('code_lc')}
    UNION ALL ${buildBarcodeMatchSql(BARCODE_CASES_SQL)}
    UNION ALL ${buildColumnMatchSql('serial_lc')}
  ) AS matches
  ORDER BY ${NAME_ORDER_SQL}
  LIMIT ${MAX_ITEM_COUNT}`;
