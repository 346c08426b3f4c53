import type pg from 'pg';
import { getSingleRow } from '../../../database/sql.js';
import type { AssetField } from '../../csvFormat/assetFields.js';

/** The stored assets of organisation $1 whose codes the file lacks. Follows FROM in a statement. */
export const ABSENT_ASSETS_SQL = `assets
  WHERE org_id = $1 AND NOT EXISTS (SELECT FROM staged_assets WHERE code = assets.code)`;

export interface PlanSummary {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  absentCount: number;
  fallbackCounts: Map<AssetField, number>;
}

export async function summarisePlan(client: pg.Client, orgId: string): Promise<PlanSummary> {
  const stagedCount = await countRows(client, 'staged_assets');
  const createdCount = await countRows(client, 'planned_assets WHERE stored_id IS NULL');
  const updatedCount = await countRows(client, 'planned_assets WHERE stored_id IS NOT NULL');

  return {
    createdCount,
    updatedCount,
    unchangedCount: stagedCount - createdCount - updatedCount,
    absentCount: await countRows(client, ABSENT_ASSETS_SQL, [orgId]),
    fallbackCounts: await countFallbacks(client),
  };
}

async function countRows(client: pg.Client, sourceSql: string, values?: string[]): Promise<number> {
  const result = await client.query<{ count: number }>(
    `SELECT count(*)::int FROM ${sourceSql}`,
    values,
  );
  return getSingleRow(result).count;
}

async function countFallbacks(client: pg.Client): Promise<Map<AssetField, number>> {
  const { rows } = await client.query<{ field: AssetField; count: number }>(
    'SELECT unnest(fallback_fields) AS field, count(*)::int FROM planned_assets GROUP BY field',
  );
  return new Map(rows.map(({ field, count }) => [field, count]));
}
