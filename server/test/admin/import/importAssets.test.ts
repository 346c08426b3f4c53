import { describe, expect, it } from 'vitest';
import { insertAsset, insertOrganisation } from '../../support/records.js';
import { ORG_ID, setUpCli } from '../support/cli.js';

const { pool, importCsv, listAssets } = await setUpCli();

it('imports no row when one is invalid', async () => {
  const { exitCode, assets } = await importCsv(['code,cost', 'A-1,149', 'A-2,free']);

  expect(exitCode).toBe(1);
  expect(assets).toEqual([]);
});

it('names both rows of a repeated code', async () => {
  const { stderr } = await importCsv(['Asset Tag', 'A-1', 'A-2', 'A-1']);

  expect(stderr).toContain('Row 4, column "Asset Tag": "A-1" is also the code in row 2.');
});

it('keeps the assets that are absent from the file', async () => {
  await insertAsset(pool, ORG_ID, { code: 'A-1' });

  const { assets } = await importCsv(['code', 'A-2']);

  expect(assets).toMatchObject([{ code: 'A-1' }, { code: 'A-2' }]);
});

it('reports the changes of a --dry-run and writes none of them', async () => {
  const storedAssets = [
    await insertAsset(pool, ORG_ID, { code: 'A-1' }),
    await insertAsset(pool, ORG_ID, { code: 'A-2', name: 'Dock' }),
  ];

  const { stdout, assets } = await importCsv(
    ['code,name', 'A-2,Hub', 'A-3,Desk'],
    ['--dry-run', '--prune'],
  );

  expect(stdout).toContain('Would import 2 assets into acme: 1 created, 1 updated');
  expect(assets).toEqual(storedAssets);
});

describe('--prune', () => {
  it('deletes the assets that are absent from the file', async () => {
    await insertAsset(pool, ORG_ID, { code: 'A-1' });
    await insertAsset(pool, ORG_ID, { code: 'A-2' });

    const { assets } = await importCsv(['code', 'A-2'], ['--prune']);

    expect(assets).toMatchObject([{ code: 'A-2' }]);
  });

  it("keeps another organisation's assets", async () => {
    const otherOrganisation = await insertOrganisation(pool);
    await insertAsset(pool, otherOrganisation.id, { code: 'A-1' });

    const { exitCode } = await importCsv(['code', 'A-2'], ['--prune']);

    expect(exitCode).toBe(0);
    expect(await listAssets(otherOrganisation.id)).toHaveLength(1);
  });

  it('refuses a file that has only a header', async () => {
    await insertAsset(pool, ORG_ID);

    const { stderr, assets } = await importCsv(['code,name'], ['--prune']);

    expect(stderr).toBe('error: The file has no assets below its header in row 1.\n');
    expect(assets).toHaveLength(1);
  });
});
