import { ASSET_COLUMNS_SQL, NAME_ORDER_SQL } from '../columns.js';
import { MAX_ITEM_COUNT } from '../schemas.js';
import type { MatchedField } from './schemas.js';

// Both statements take $1 = organisation id, $2 = search term and $3 = row limit.
// The normalised copy of each field is the column `<field>_lc`.

// A term of combining accents alone normalises to '', which would match every asset.
const TERM_SQL = `nullif(normalise_search_text($2), '')`;

// Escaped after normalisation, which turns the full-width ％ and ＿ into wildcards.
const PATTERN_SQL = String.raw`'%' || regexp_replace(${TERM_SQL}, '[%_\\]', '\\\&', 'g') || '%'`;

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
    WITH search AS MATERIALIZED (SELECT ${TERM_SQL} AS term)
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

/** Limits before it sorts: sorting first would read every asset that contains a common term. */
export function buildSubstringSearchSql(fields: readonly MatchedField[]): string {
  const buildCondition = (field: MatchedField): string => `${field}_lc LIKE pattern`;

  return `
    SELECT ${ASSET_COLUMNS_SQL}, ${buildMatchedFieldsSql(fields, buildCondition)}
    FROM (SELECT ${TERM_SQL} AS term, ${PATTERN_SQL} AS pattern) AS search, LATERAL (
      SELECT * FROM assets
      WHERE org_id = $1 AND (${fields.map(buildCondition).join(' OR ')})
      LIMIT $3
    ) AS matches
    ORDER BY code_lc = term DESC, ${NAME_ORDER_SQL}`;
}
