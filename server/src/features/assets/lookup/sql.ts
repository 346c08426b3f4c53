import { ASSET_COLUMNS_SQL, NAME_ORDER_SQL } from '../columns.js';
import { MAX_ITEM_COUNT } from '../schemas.js';

// Both statements take $1 = organisation id and $2 = array of candidate values.

// The subquery hides the array's length, so PostgreSQL reuses one plan. Planning these statements
// takes longer than running them.
const CANDIDATES_SQL = `
  candidates AS MATERIALIZED (
    SELECT value, normalise_search_text(value) AS value_lc
    FROM unnest((SELECT $2::text[])) AS value
  )`;

// MATERIALIZED leaves the GIN index as the planner's only choice. Shown the LIMIT or org_id, it
// may also scan the whole organisation.
function buildBarcodeMatchSql(valuesSql: string): string {
  return `(
    WITH barcode_matches AS MATERIALIZED (
      SELECT * FROM assets WHERE barcode_values && ARRAY(SELECT ${valuesSql} FROM candidates)
    )
    SELECT * FROM barcode_matches WHERE org_id = $1 LIMIT ${MAX_ITEM_COUNT}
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
    by_barcode AS ${buildBarcodeMatchSql('value')},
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
const BARCODE_CASES_SQL = 'unnest(ARRAY[value, upper(value), lower(value)])';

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
