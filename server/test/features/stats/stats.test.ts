import { beforeEach, expect, it } from 'vitest';
import { setUpTestApi } from '../../support/testApi.js';

const api = await setUpTestApi();
const { pool } = api.database;

let tenant;

beforeEach(async () => {
  tenant = await api.createTenant();
});

async function getStats(query = {}) {
  const { body } = await tenant.client.get('/stats').query(query).expect(200);
  return body;
}

it('has all five statuses at 0 for an empty organisation', async () => {
  expect(await getStats()).toMatchObject({
    total: 0,
    byStatus: { in_use: 0, in_storage: 0, under_repair: 0, retired: 0, lost: 0 },
  });
});

it('counts inserted assets by status', async () => {
  await tenant.insertAssets(
    { code: 'A-1', status: 'in_use' },
    { code: 'A-2', status: 'in_use' },
    { code: 'A-3', status: 'lost' },
  );

  expect(await getStats()).toMatchObject({ total: 3, byStatus: { in_use: 2, lost: 1 } });
});

it('moves the count when SQL updates a status', async () => {
  await tenant.insertAssets({ status: 'in_use' });

  await pool.query(`UPDATE assets SET status = 'retired'`);

  expect(await getStats()).toMatchObject({ total: 1, byStatus: { in_use: 0, retired: 1 } });
});

it.each(['DELETE FROM assets', 'TRUNCATE assets'])('counts nothing after %s', async sql => {
  await tenant.insertAssets({ warranty_end: '2027-01-10' });

  await pool.query(sql);

  expect(await getStats({ today: '2027-01-09' })).toMatchObject({
    total: 0,
    expiringWarrantyCount: 0,
  });
});

it('reports the time of the latest change as updatedAt', async () => {
  const [asset] = await tenant.insertAssets({});

  expect((await getStats()).updatedAt).toBe(asset.updated_at.toISOString());
});

it.each([
  ['2027-01-08', 'in_use', 0],
  ['2027-01-09', 'in_use', 1],
  ['2027-02-08', 'under_repair', 1],
  ['2027-02-09', 'in_use', 0],
  ['2027-01-19', 'retired', 0],
  ['2027-01-19', 'lost', 0],
])(
  'on 2027-01-09, counts a warranty until %s on an asset %s as %i',
  async (warrantyEnd, status, expectedCount) => {
    await tenant.insertAssets({ warranty_end: warrantyEnd, status });

    const stats = await getStats({ today: '2027-01-09' });

    expect(stats.expiringWarrantyCount).toBe(expectedCount);
  },
);

it('stops counting a warranty that is extended', async () => {
  await tenant.insertAssets({ warranty_end: '2027-01-10' });

  await pool.query(`UPDATE assets SET warranty_end = '2028-01-10'`);

  expect((await getStats({ today: '2027-01-09' })).expiringWarrantyCount).toBe(0);
});

it('has no warranty count without today', async () => {
  expect((await getStats()).expiringWarrantyCount).toBeNull();
});

it.each(['2027-02-30', '0000-01-01', '09/01/2027'])('refuses today=%s', async today => {
  await tenant.client.get('/stats').query({ today }).expect(400);
});
