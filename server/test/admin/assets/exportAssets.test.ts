import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { expect, it } from 'vitest';
import { insertAsset, insertOrganisation } from '../../support/records.js';
import { ORG_ID, setUpCli } from '../support/cli.js';

const { pool, workingDirectory, runAdmin } = await setUpCli();

const EXPORT_ACME = ['asset', 'export', '--org', 'acme'];

async function exportRecords() {
  const { stdout } = await runAdmin(EXPORT_ACME);
  return parse(stdout, { bom: true, columns: true });
}

it('writes a BOM and the header for an empty organisation', async () => {
  const { stdout } = await runAdmin(EXPORT_ACME);

  expect(stdout).toBe(
    '\uFEFFcode,name,serial_number,brand,model,category,status,condition,location,assigned_to,' +
      'department,assigned_at,purchase_date,purchase_cost,currency,order_ref,supplier_name,' +
      'supplier_contact,warranty_end,barcode_values,updated_at\n',
  );
});

it('orders the assets by code', async () => {
  await insertAsset(pool, ORG_ID, { code: 'B-1' });
  await insertAsset(pool, ORG_ID, { code: 'A-1' });

  expect(await exportRecords()).toMatchObject([{ code: 'A-1' }, { code: 'B-1' }]);
});

it("omits another organisation's assets", async () => {
  const otherOrganisation = await insertOrganisation(pool);
  await insertAsset(pool, otherOrganisation.id);

  expect(await exportRecords()).toEqual([]);
});

it.each(['=1+1', '+44 20 7946 0000', '-80 freezer', '@SUM(A1)', '\t=1+1'])(
  'keeps a spreadsheet from evaluating %j',
  async name => {
    await insertAsset(pool, ORG_ID, { name });

    expect(await exportRecords()).toMatchObject([{ name: `'${name}` }]);
  },
);

it.each([
  ['0', '0.00'],
  ['149', '149.00'],
  ['1.234', '1.2340'],
])('writes the cost %s as %s', async (cost, expectedText) => {
  await insertAsset(pool, ORG_ID, { purchase_cost: cost });

  expect(await exportRecords()).toMatchObject([{ purchase_cost: expectedText }]);
});

it('writes to the file named by --output', async () => {
  await insertAsset(pool, ORG_ID, { code: 'A-1' });

  const { stdout } = await runAdmin([...EXPORT_ACME, '--output', 'out.csv']);

  expect(stdout).toBe('Exported 1 asset to out.csv.\n');
  expect(await readFile(path.join(workingDirectory, 'out.csv'), 'utf8')).toContain('\nA-1,');
});

it('keeps an existing output file when the organisation is unknown', async () => {
  const outputPath = path.join(workingDirectory, 'out.csv');
  await writeFile(outputPath, 'previous export');

  await runAdmin(['asset', 'export', '--org', 'globex', '--output', outputPath]);

  expect(await readFile(outputPath, 'utf8')).toBe('previous export');
});

it('reports an output file that cannot be created in one line', async () => {
  const { stderr } = await runAdmin([...EXPORT_ACME, '--output', 'missing/out.csv']);

  expect(stderr).toMatch(/^error: .*no such file or directory.*missing\/out\.csv'\n$/);
});
