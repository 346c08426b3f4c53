import type pg from 'pg';
import { CONTENT_FIELDS, type AssetField } from '../../csvFormat/assetFields.js';
import { FALLBACKS } from './fallbacks.js';

/**
 * Compares staged_assets with the stored assets, and fills the temporary table planned_assets with
 * the complete row of each asset that is new or differs.
 */
export async function createPlan(
  client: pg.Client,
  orgId: string,
  fileFields: AssetField[],
  defaultCurrency: string | undefined,
): Promise<void> {
  // Makes a second import into this organisation wait. Readers and foreign key checks do not.
  await client.query('SELECT FROM organisations WHERE id = $1 FOR NO KEY UPDATE', [orgId]);

  const mergedColumns = joinFields(field => `${getMergedSql(field, fileFields)} AS ${field}`);
  const resolvedColumns = joinFields(field => `${getResolvedSql(field)} AS ${field}`);
  const fallbackChecks = FALLBACKS.map(
    ({ field }) =>
      `CASE WHEN resolved.${field} IS DISTINCT FROM merged.${field} THEN '${field}' END`,
  );

  await client.query(
    `CREATE TEMPORARY TABLE planned_assets ON COMMIT DROP AS
     SELECT row_number() OVER (ORDER BY staged.code) AS position,
       stored.id AS stored_id,
       array_remove(ARRAY[${fallbackChecks.join(', ')}], NULL) AS fallback_fields,
       staged.code,
       resolved.*,
       -- An edited export still carries the old updated_at, so only a later one counts.
       CASE WHEN staged.updated_at > coalesce(stored.updated_at, '-infinity')
         THEN staged.updated_at ELSE now()
       END AS updated_at
     FROM staged_assets AS staged
     LEFT JOIN assets AS stored ON stored.org_id = $1 AND stored.code = staged.code
     CROSS JOIN (SELECT $2::text AS currency) AS defaults
     CROSS JOIN LATERAL (SELECT ${mergedColumns}) AS merged
     CROSS JOIN LATERAL (SELECT ${resolvedColumns}) AS resolved
     WHERE ROW(resolved.*) IS DISTINCT FROM ROW(${joinFields(field => `stored.${field}`)})`,
    [orgId, defaultCurrency],
  );

  await client.query('CREATE INDEX ON planned_assets (position)');
  await client.query('ANALYZE planned_assets (position, stored_id)');
}

function joinFields(getSql: (field: AssetField) => string): string {
  return CONTENT_FIELDS.map(getSql).join(', ');
}

/** A column of the file replaces the stored value, even with an empty cell. Other fields keep it. */
function getMergedSql(field: AssetField, fileFields: AssetField[]): string {
  if (field === 'barcode_values') {
    // With no barcode column, those of --barcode-template are appended unless already stored.
    const retained = fileFields.includes(field)
      ? `'{}'::text[]`
      : `coalesce(stored.${field}, '{}')`;
    return `${retained} || ARRAY(SELECT jsonb_array_elements_text(staged.barcodes - ${retained}))`;
  }

  // A file with no currency column can still name the currency in its costs.
  return fileFields.includes(field)
    ? `staged.${field}`
    : `coalesce(staged.${field}, stored.${field})`;
}

function getResolvedSql(field: AssetField): string {
  const fallback = FALLBACKS.find(candidate => candidate.field === field);
  return fallback ? `coalesce(merged.${field}, ${fallback.sql})` : `merged.${field}`;
}
