import type pg from 'pg';
import { formatCount, formatNumber } from '../../cli/output.js';
import { ASSET_FIELDS } from '../../csvFormat/assetFields.js';
import type { ProgressLogger } from '../progress.js';
import { ABSENT_ASSETS_SQL, type PlanSummary } from './summarisePlan.js';

/** Batches exist to report progress. They all belong to one transaction. */
const BATCH_SIZE = 25_000;

/** Below this many changed rows the planner's statistics stay usable until autovacuum runs. */
const MIN_ANALYZE_CHANGE_COUNT = 1000;

const UPDATED_FIELDS = ASSET_FIELDS.filter(field => field !== 'code');

// Two statements, because INSERT ... ON CONFLICT is slower for new rows.
const INSERT_BATCH_SQL = `
  INSERT INTO assets (org_id, ${ASSET_FIELDS.join(', ')})
  SELECT $1, ${ASSET_FIELDS.join(', ')}
  FROM planned_assets
  WHERE stored_id IS NULL AND position BETWEEN $2 AND $3`;

const UPDATE_BATCH_SQL = `
  UPDATE assets
  SET ${UPDATED_FIELDS.map(field => `${field} = planned.${field}`).join(', ')}
  FROM planned_assets AS planned
  WHERE stored_id IS NOT NULL AND assets.id = stored_id AND position BETWEEN $1 AND $2`;

export async function applyPlan(
  client: pg.Client,
  orgId: string,
  summary: PlanSummary,
  { prune, logProgress }: { prune?: boolean; logProgress: ProgressLogger },
): Promise<void> {
  if (prune) {
    await client.query(`DELETE FROM ${ABSENT_ASSETS_SQL}`, [orgId]);
  }

  const changeCount = summary.createdCount + summary.updatedCount;
  for (let offset = 0; offset < changeCount; offset += BATCH_SIZE) {
    if (offset > 0) {
      logProgress(`Wrote ${formatNumber(offset)} of ${formatCount(changeCount, 'asset')}`);
    }

    const positionRange = [offset + 1, offset + BATCH_SIZE];
    await client.query(INSERT_BATCH_SQL, [orgId, ...positionRange]);
    await client.query(UPDATE_BATCH_SQL, positionRange);
  }

  // The statistics commit with the rows, so no search is planned from outdated ones.
  if (changeCount >= MIN_ANALYZE_CHANGE_COUNT) {
    await client.query('ANALYZE assets');
  }
}
