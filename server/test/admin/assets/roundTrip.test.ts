import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ASSET_CONDITIONS, ASSET_STATUSES } from '../../../src/domain/fields.js';
import { insertAsset } from '../../support/records.js';
import { ORG_ID, setUpCli } from '../support/cli.js';

const { pool, runAdmin, listAssets, importFile } = await setUpCli();

/** Text that means something to CSV, to a spreadsheet, to PostgreSQL or to the importer. */
const SPECIAL_FRAGMENTS = [
  ...',;"\'`=+-@|\\{} \t\n',
  'NULL',
  '\\N',
  '\\.',
  'Total',
  'code',
  'n/a',
  '007',
];

const textArbitrary = fc
  .array(
    fc.oneof(fc.constantFrom(...SPECIAL_FRAGMENTS), fc.string({ unit: 'grapheme', maxLength: 2 })),
    { maxLength: 5 },
  )
  // Stored text is trimmed and in NFC, and has no no-break spaces.
  .map(fragments => fragments.join('').normalize('NFC').replaceAll('\u00A0', ' ').trim())
  .filter(text => text !== '');

const timestampArbitrary = fc
  .date({
    min: new Date('0001-01-01T00:00:00Z'),
    max: new Date('9999-12-31T00:00:00Z'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString());

const dateArbitrary = timestampArbitrary.map(timestamp => timestamp.slice(0, 'YYYY-MM-DD'.length));

const costArbitrary = fc.stringMatching(/^-?\d{1,14}(\.\d{1,4})?$/);

const assetArbitrary = fc.record(
  {
    code: textArbitrary,
    name: textArbitrary,
    serial_number: textArbitrary,
    brand: textArbitrary,
    model: textArbitrary,
    category: textArbitrary,
    status: fc.constantFrom(...ASSET_STATUSES),
    condition: fc.constantFrom(...ASSET_CONDITIONS),
    location: textArbitrary,
    assigned_to: textArbitrary,
    department: textArbitrary,
    assigned_at: dateArbitrary,
    purchase_date: dateArbitrary,
    purchase_cost: costArbitrary,
    currency: fc.stringMatching(/^[A-Z]{3}$/),
    order_ref: textArbitrary,
    supplier_name: textArbitrary,
    supplier_contact: textArbitrary,
    warranty_end: dateArbitrary,
    barcode_values: fc.uniqueArray(textArbitrary, { maxLength: 4 }),
    updated_at: timestampArbitrary,
  },
  { requiredKeys: ['code', 'name', 'category', 'status'] },
);

const assetsArbitrary = fc.uniqueArray(assetArbitrary, {
  selector: asset => asset.code,
  minLength: 1,
});

const PARAMETERS = { seed: 1, numRuns: 30 };

async function storeAndExport(assets) {
  await pool.query('DELETE FROM assets');
  for (const asset of assets) {
    await insertAsset(pool, ORG_ID, asset);
  }

  const { stdout } = await runAdmin(['asset', 'export', '--org', 'acme']);
  return { csv: stdout, storedAssets: await listAssets() };
}

it('changes nothing when an export is imported again', async () => {
  const property = fc.asyncProperty(assetsArbitrary, async generatedAssets => {
    const { csv, storedAssets } = await storeAndExport(generatedAssets);

    const { stdout, assets } = await importFile('export.csv', csv, ['--prune']);

    expect(stdout).toContain(`0 created, 0 updated, ${storedAssets.length} unchanged, 0 absent`);
    expect(assets).toEqual(storedAssets);
  });

  await fc.assert(property, PARAMETERS);
});

it('restores every field when an export is imported into an empty organisation', async () => {
  const property = fc.asyncProperty(assetsArbitrary, async generatedAssets => {
    const { csv, storedAssets } = await storeAndExport(generatedAssets);
    await pool.query('DELETE FROM assets');

    const { assets } = await importFile('export.csv', csv);

    expect(assets).toEqual(storedAssets.map(asset => ({ ...asset, id: expect.any(String) })));
  });

  await fc.assert(property, PARAMETERS);
});
