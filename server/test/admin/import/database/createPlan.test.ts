import { describe, expect, it } from 'vitest';
import { insertAsset, insertOrganisation } from '../../../support/records.js';
import { ORG_ID, setUpCli } from '../../support/cli.js';

const { pool, importCsv, listAssets } = await setUpCli();

describe('re-import', () => {
  it('updates the asset with the same code', async () => {
    const { id } = await insertAsset(pool, ORG_ID, { code: 'A-1', location: 'London' });

    const { assets } = await importCsv(['code,location', 'A-1,Leeds']);

    expect(assets).toMatchObject([{ id, location: 'Leeds' }]);
  });

  it('keeps the columns that the file lacks', async () => {
    await insertAsset(pool, ORG_ID, { code: 'A-1', brand: 'Dell', barcode_values: ['111'] });

    const { assets } = await importCsv(['code,location', 'A-1,Leeds']);

    expect(assets).toMatchObject([{ location: 'Leeds', brand: 'Dell', barcode_values: ['111'] }]);
  });

  it('clears the values whose cells are empty', async () => {
    await insertAsset(pool, ORG_ID, { code: 'A-1', brand: 'Dell', barcode_values: ['111'] });

    const { assets } = await importCsv(['code,brand,barcode', 'A-1,,']);

    expect(assets).toMatchObject([{ brand: null, barcode_values: [] }]);
  });

  it("does not match another organisation's code", async () => {
    const otherOrganisation = await insertOrganisation(pool);
    const otherAsset = await insertAsset(pool, otherOrganisation.id, { code: 'A-1' });

    const { assets } = await importCsv(['code,location', 'A-1,Leeds']);

    expect(assets).toHaveLength(1);
    expect(await listAssets(otherOrganisation.id)).toEqual([otherAsset]);
  });
});

describe('updated_at', () => {
  const STORED_TIME = '2020-01-01T00:00:00Z';
  const LATER_TIME = '2021-06-01T12:00:00Z';

  async function reimportDock(name, updatedAt) {
    await insertAsset(pool, ORG_ID, { code: 'A-1', name: 'Dock', updated_at: STORED_TIME });
    const { assets } = await importCsv(['code,name,updated_at', `A-1,${name},${updatedAt}`]);
    return assets[0].updated_at;
  }

  it("takes the file's value for a new asset", async () => {
    const { assets } = await importCsv(['code,updated_at', `A-1,${LATER_TIME}`]);

    expect(assets[0].updated_at).toEqual(new Date(LATER_TIME));
  });

  it('stays when the content is unchanged', async () => {
    const updatedAt = await reimportDock('Dock', LATER_TIME);

    expect(updatedAt).toEqual(new Date(STORED_TIME));
  });

  it("takes the file's later value when the content changes", async () => {
    const updatedAt = await reimportDock('USB dock', LATER_TIME);

    expect(updatedAt).toEqual(new Date(LATER_TIME));
  });

  it('advances when an edited export still has the stored value', async () => {
    const updatedAt = await reimportDock('USB dock', STORED_TIME);

    expect(updatedAt.getTime()).toBeGreaterThan(Date.parse(LATER_TIME));
  });
});
