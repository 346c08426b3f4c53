import { expect, it } from 'vitest';
import { insertAsset, insertOrganisation } from '../../support/records.js';
import { ORG_ID, setUpCli } from '../support/cli.js';

const { pool, runAdmin, listAssets } = await setUpCli();

it('deletes only the asset with that code', async () => {
  await insertAsset(pool, ORG_ID, { code: 'A-1' });
  await insertAsset(pool, ORG_ID, { code: 'A-2' });

  await runAdmin(['asset', 'delete', '--org', 'acme', '--code', 'A-1']);

  expect(await listAssets()).toMatchObject([{ code: 'A-2' }]);
});

it('refuses a code that only another organisation has', async () => {
  const otherOrganisation = await insertOrganisation(pool);
  await insertAsset(pool, otherOrganisation.id, { code: 'A-1' });

  const { stderr } = await runAdmin(['asset', 'delete', '--org', 'acme', '--code', 'A-1']);

  expect(stderr).toContain('No asset has the code "A-1".');
});
