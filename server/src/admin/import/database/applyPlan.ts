import type pg from 'pg';
import { formatCount, formatNumber } from '../../cli/output.js';
import { ASSET_FIELDS, type AssetField } from '../../csvFormat/assetFields.js';
import type { ProgressLogger } from '../progress.js';
import { ABSENT_ASSETS_SQL, type PlanSummary } from './summarisePlan.js';

/** Batches exist to report progress. They all belong to one transaction. */
const BATCH_SIZE = 25_000;

/** Below this many changed rows the planner's statistics stay usable until autovacuum runs. */
const MIN_ANALYZE_CHANGE_COUNT = 1000;

/** An import can change these fields with no column for them. */
const DERIVED_FIELDS: AssetField[] = ['currency', 'barcode_values', 'updated_at'];

// Separate from the update, because INSERT ... ON CONFLICT is slower for new rows.
const INSERT_BATCH_SQL = `
  INSERT INTO assets (org_id, ${ASSET_FIELDS.join(', ')})
  SELECT $1, ${ASSET_FIELDS.join(', ')}
  FROM planned_assets
  WHERE stored_id IS NULL AND position BETWEEN $2 AND $3`;

/** Writes planned_assets to the assets table. */
export async function applyPlan(
  client: pg.Client,
  orgId: string,
  fileFields: AssetField[],
  { createdCount, updatedCount }: PlanSummary,
  logProgress: ProgressLogger,
): Promise<void> {
  const changeCount = createdCount + updatedCount;

  for (let offset = 0; offset < changeCount; offset += BATCH_SIZE) {
    if (offset > 0) {
      logProgress(`Wrote ${formatNumber(offset)} of ${formatCount(changeCount, 'asset')}`);
    }

    const positionRange = [offset + 1, offset + BATCH_SIZE];
    await client.query(INSERT_BATCH_SQL, [orgId, ...positionRange]);
    await client.query(getUpdateBatchSql(fileFields), positionRange);
  }

  // Until the index's pending list is merged, every substring search scans all of it.
  await client.query(`SELECT gin_clean_pending_list('assets_substring_idx')`);

  // The statistics commit with the rows, so no search is planned from outdated ones.
  if (changeCount >= MIN_ANALYZE_CHANGE_COUNT) {
    await client.query('ANALYZE assets');
  }
}

export async function deleteAbsentAssets(client: pg.Client, orgId: string): Promise<void> {
  await client.query(`DELETE FROM ${ABSENT_ASSETS_SQL}`, [orgId]);
}

/** Leaves out the fields that the file lacks: a back office may have changed them since the plan. */
function getUpdateBatchSql(fileFields: AssetField[]): string {
  const fields = new Set([...fileFields, ...DERIVED_FIELDS]);
  const assignments = [...fields].map(field => `${field} = planned.${field}`);

  return `
    UPDATE assets
    SET ${assignments.join(', ')}
    FROM planned_assets AS planned
    WHERE stored_id IS NOT NULL AND assets.id = stored_id AND position BETWEEN $1 AND $2`;
}
