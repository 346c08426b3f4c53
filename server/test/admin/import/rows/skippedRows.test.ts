import { expect, it } from 'vitest';
import { setUpCli } from '../../support/cli.js';

const { importCsv } = await setUpCli();

const LOCATION_URL = 'https://old.example/location/3f2b8c1e-5a47-4d09-9b6e-0c1d2e3f4a5b';

it.each([
  ['totals row', ['code,name,cost', 'A-1,Dock,149', 'Total,,149']],
  ['totals row', ['code,name,cost', 'A-1,Dock,149', ',Grand total:,149 EUR']],
  ['repeated header', ['code,name', 'A-1,Dock', 'code,name']],
  ['Homebox location', ['HB.asset_id,HB.url', 'A-1,', `000-001,${LOCATION_URL}`]],
])('skips and reports a %s', async (kind, lines) => {
  const { assets, stdout } = await importCsv(lines);

  expect(assets).toMatchObject([{ code: 'A-1' }]);
  expect(stdout).toContain(`Skipped 1 ${kind}.`);
});

it.each([
  ['code', ['code,name', 'TOTAL,Survey station']],
  ['supplier', ['supplier,code', 'Total,00042']],
])('imports an asset whose %s is Total', async (_field, lines) => {
  const { assets } = await importCsv(lines);

  expect(assets).toHaveLength(1);
});
