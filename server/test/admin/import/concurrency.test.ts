import { expect, it, onTestFinished, vi } from 'vitest';
import { insertAsset } from '../../support/records.js';
import { ORG_ID, setUpCli } from '../support/cli.js';

const { pool, importFile, listAssets } = await setUpCli();

const BLOCKED_BACKENDS_SQL = `pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

function waitForBlockedBackends(expectedCount) {
  return vi.waitFor(
    async () => {
      const { rowCount } = await pool.query(`SELECT FROM ${BLOCKED_BACKENDS_SQL}`);
      expect(rowCount).toBe(expectedCount);
    },
    { timeout: 30_000 },
  );
}

/** Starts an import that creates A-2, then waits to rename A-1 until `backOffice` commits. */
async function startBlockedImport() {
  await insertAsset(pool, ORG_ID, { code: 'A-1', name: 'Dock' });

  const backOffice = await pool.connect();
  onTestFinished(() => backOffice.release(true));
  await backOffice.query(`BEGIN; UPDATE assets SET location = 'Leeds'`);

  const importResult = importFile('first.csv', 'code,name\nA-1,Hub\nA-2,Desk');
  await waitForBlockedBackends(1);
  return { backOffice, importResult };
}

it('lets readers see the previous assets during an import', async () => {
  const { backOffice, importResult } = await startBlockedImport();

  const assetsDuringImport = await listAssets();
  await backOffice.query('COMMIT');
  await importResult;

  expect(assetsDuringImport).toMatchObject([{ code: 'A-1', name: 'Dock' }]);
});

it('changes nothing when an import loses its connection', async () => {
  const { importResult } = await startBlockedImport();

  await pool.query(`SELECT pg_terminate_backend(pid) FROM ${BLOCKED_BACKENDS_SQL}`);

  expect(await importResult).toMatchObject({
    exitCode: 1,
    assets: [{ code: 'A-1', name: 'Dock' }],
  });
});

it('keeps a concurrent change to a column that the file lacks', async () => {
  const { backOffice, importResult } = await startBlockedImport();

  await backOffice.query('COMMIT');

  const { assets } = await importResult;
  expect(assets[0]).toMatchObject({ name: 'Hub', location: 'Leeds' });
});

it('runs a second import into the organisation after the first', async () => {
  const { backOffice, importResult } = await startBlockedImport();
  const secondImportResult = importFile('second.csv', 'code,name\nA-2,Standing desk');
  await waitForBlockedBackends(2);

  await backOffice.query('COMMIT');
  await importResult;

  const { stdout } = await secondImportResult;
  expect(stdout).toContain('0 created, 1 updated');
});
