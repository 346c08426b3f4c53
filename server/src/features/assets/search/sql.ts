import { ASSET_COLUMNS_SQL, NAME_ORDER_SQL } from '../columns.js';
import { MAX_ITEM_COUNT } from '../schemas.js';
import { type MatchedField, MIN_SUBSTRING_LENGTH } from './schemas.js';

// Every statement takes $1 = organisation id, $2 = search term and $3 = row limit.
// The normalised copy of each field is the column `<field>_lc`.

const SAMPLE_SIZE = 2000;

// A term of combining accents alone normalises to '', which would match every asset.
const SEARCH_TERM_SQL = `
  search AS MATERIALIZED (SELECT nullif(normalise_search_text($2), '') AS term)`;

const MAX_CODE_POINT_SQL = String.raw`U&'\+10FFFF'`;

function buildMatchedFieldsSql(
  fields: readonly MatchedField[],
  buildCondition: (field: MatchedField) => string,
): string {
  const cases = fields.map(field => `CASE WHEN ${buildCondition(field)} THEN '${field}' END`);
  return `array_remove(ARRAY[${cases.join(', ')}], NULL) AS "matchedFields"`;
}

/** Reads one index range. The row after the field's first 50 only shows that more exist. */
function buildRangeScanSql(field: MatchedField): string {
  return `(
    SELECT *, row_number() OVER (ORDER BY ${field}_lc, code) > ${MAX_ITEM_COUNT} AS is_overflow
    FROM assets
    WHERE org_id = $1 AND ${field}_lc BETWEEN term AND term || ${MAX_CODE_POINT_SQL}
    ORDER BY ${field}_lc, code
    LIMIT ${MAX_ITEM_COUNT + 1}
  )`;
}

export function buildPrefixSearchSql(fields: readonly MatchedField[]): string {
  return `
    WITH ${SEARCH_TERM_SQL}
    SELECT
      ${ASSET_COLUMNS_SQL},
      ${buildMatchedFieldsSql(fields, field => `starts_with(${field}_lc, term)`)}
    FROM search, LATERAL (
      SELECT DISTINCT ON (code) *
      FROM (${fields.map(buildRangeScanSql).join(' UNION ALL ')}) AS field_matches
      ORDER BY code, is_overflow
    ) AS matches
    ORDER BY is_overflow, code_lc = term DESC, ${NAME_ORDER_SQL}
    LIMIT $3`;
}

function buildContainsSql(field: MatchedField): string {
  return `strpos(${field}_lc, term) > 0`;
}

// Limits before it sorts, because sorting first would read every asset that contains the term.
// MATERIALIZED hides that LIMIT from the planner, which would otherwise choose a table scan.
function buildSubstringSearchSql(fields: readonly MatchedField[], matchesSql: string): string {
  return `
    WITH ${SEARCH_TERM_SQL}
    SELECT ${ASSET_COLUMNS_SQL}, ${buildMatchedFieldsSql(fields, buildContainsSql)}
    FROM search, LATERAL (
      WITH matches AS MATERIALIZED (${matchesSql})
      SELECT * FROM matches WHERE length(term) >= ${MIN_SUBSTRING_LENGTH} LIMIT $3
    ) AS first_matches
    ORDER BY code_lc = term DESC, ${NAME_ORDER_SQL}`;
}

/** Finds substring matches among a fixed number of the organisation's assets. */
export function buildSampleSearchSql(fields: readonly MatchedField[]): string {
  return buildSubstringSearchSql(
    fields,
    `SELECT *
     FROM (SELECT * FROM assets WHERE org_id = $1 ORDER BY code LIMIT ${SAMPLE_SIZE}) AS sample
     WHERE ${fields.map(buildContainsSql).join(' OR ')}`,
  );
}

/** Finds substring matches among all of the organisation's assets, through the trigram index. */
export function buildTrigramSearchSql(fields: readonly MatchedField[]): string {
  const conditions = fields.map(
    field => `(
      ${buildContainsSql(field)}
      AND to_trigram_text(${field}_lc) LIKE '%' || to_trigram_text(term) || '%'
    )`,
  );

  return buildSubstringSearchSql(
    fields,
    `SELECT * FROM assets WHERE org_id = $1 AND (${conditions.join(' OR ')})`,
  );
}
