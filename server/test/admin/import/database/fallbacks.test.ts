import { expect, it } from 'vitest';
import { insertAsset } from '../../../support/records.js';
import { ORG_ID, setUpCli } from '../../support/cli.js';

const { pool, importCsv } = await setUpCli();

it('falls back from a missing name to the model, then to the code', async () => {
  const { assets } = await importCsv(['code,name,model', 'A-1,,Latitude', 'A-2,,']);

  expect(assets).toMatchObject([{ name: 'Latitude' }, { name: 'A-2' }]);
});

it('falls back from a missing category to "Uncategorised"', async () => {
  const { assets } = await importCsv(['code', 'A-1']);

  expect(assets).toMatchObject([{ category: 'Uncategorised' }]);
});

it('derives a missing status from the assignment', async () => {
  const { assets } = await importCsv(['code,assigned_to', 'A-1,Ada', 'A-2,']);

  expect(assets).toMatchObject([{ status: 'in_use' }, { status: 'in_storage' }]);
});

it('applies --currency only to a cost that has no currency', async () => {
  const lines = ['code,cost,currency', 'A-1,149,', 'A-2,149,EUR', 'A-3,,'];

  const { assets } = await importCsv(lines, ['--currency', 'gbp']);

  expect(assets.map(asset => asset.currency)).toEqual(['GBP', 'EUR', null]);
});

it('prefers stored values to fallbacks for the columns that the file lacks', async () => {
  const storedValues = { name: 'Dock', category: 'IT', status: 'lost', currency: 'EUR' };
  await insertAsset(pool, ORG_ID, { code: 'A-1', ...storedValues });

  const { assets } = await importCsv(['code,cost', 'A-1,149'], ['--currency', 'GBP']);

  expect(assets).toMatchObject([{ ...storedValues, purchase_cost: '149.0000' }]);
});
