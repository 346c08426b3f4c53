import type pg from 'pg';
import { CommandError } from '../cli/CommandError.js';
import { getOrgId } from '../organisations/repository.js';
import { createCellParser } from './cells/createCellParser.js';
import { getCodeColumn, mapColumns } from './columns/mapColumns.js';
import { applyPlan, deleteAbsentAssets } from './database/applyPlan.js';
import { createPlan } from './database/createPlan.js';
import { findDuplicateCodes, stageAssets } from './database/staging.js';
import { summarisePlan } from './database/summarisePlan.js';
import type { ImportOptions } from './options.js';
import { formatProblems } from './problems.js';
import type { ProgressLogger } from './progress.js';
import { openTable } from './readers/openTable.js';
import type { ImportReport } from './report.js';
import { parseRows } from './rows/parseRows.js';

/** Must run in a transaction. Writes to the assets table only once the whole file is valid. */
export async function importAssets(
  client: pg.Client,
  filePath: string,
  options: ImportOptions,
  logProgress: ProgressLogger,
): Promise<ImportReport> {
  const orgId = await getOrgId(client, options.org);

  const table = await openTable(filePath, options);
  const columns = mapColumns(table, options.map ?? []).map(column => ({
    ...column,
    ...createCellParser(column, options),
  }));

  const { rows, problems, skippedRowCounts } = parseRows(table, columns, options, logProgress);
  const assetCount = await stageAssets(client, rows);

  problems.push(...(await findDuplicateCodes(client, getCodeColumn(table, columns))));
  if (problems.length > 0) {
    throw new CommandError(formatProblems(problems));
  }
  // With --prune, importing a failed export would delete every asset.
  if (assetCount === 0) {
    throw new CommandError(
      `The file has no assets below its header in row ${table.headerRowNumber}.`,
    );
  }

  const fileFields = columns.map(column => column.field);
  await createPlan(client, orgId, fileFields, options.currency);
  const summary = await summarisePlan(client, orgId);

  if (!options.dryRun) {
    await applyPlan(client, orgId, fileFields, summary, logProgress);
    if (options.prune) {
      await deleteAbsentAssets(client, orgId);
    }
  }
  return { table, columns, skippedRowCounts, summary };
}
