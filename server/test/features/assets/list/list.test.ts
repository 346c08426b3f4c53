import { beforeEach, expect, it } from 'vitest';
import { getCodes } from '../../../support/apiClient.js';
import { buildNumberedAssets } from '../../../support/records.js';
import { setUpTestApi } from '../../../support/testApi.js';

const api = await setUpTestApi();

const NEXT_30_DAYS = { warrantyEndFrom: '2027-01-09', warrantyEndTo: '2027-02-08' };

let tenant;

beforeEach(async () => {
  tenant = await api.createTenant();
});

async function getPage(query) {
  const { body } = await tenant.client.get('/assets/list').query(query).expect(200);
  return { codes: getCodes(body.items), nextCursor: body.nextCursor };
}

it('orders by name, ignoring letter case and accents, then by code', async () => {
  await tenant.insertAssets(
    { code: 'A-1', name: 'Fan' },
    { code: 'A-2', name: 'Écran' },
    { code: 'A-3', name: 'dock' },
    { code: 'A-4', name: 'Dock' },
  );

  expect((await getPage({})).codes).toEqual(['A-3', 'A-4', 'A-2', 'A-1']);
});

it.each([
  [{ status: 'lost' }, ['A-1', 'A-2']],
  [{ location: 'Room 1' }, ['A-1', 'A-3']],
  [{ status: 'lost', location: 'Room 1' }, ['A-1']],
])('filters by %j', async (query, expectedCodes) => {
  await tenant.insertAssets(
    { code: 'A-1', status: 'lost', location: 'Room 1' },
    { code: 'A-2', status: 'lost', location: 'Room 12' },
    { code: 'A-3', status: 'in_use', location: 'Room 1' },
  );

  expect((await getPage(query)).codes).toEqual(expectedCodes);
});

it('lists the warranties in a range, inclusive and soonest first', async () => {
  await tenant.insertAssets(
    { code: 'YESTERDAY', warranty_end: '2027-01-08' },
    { code: 'TODAY', warranty_end: '2027-01-09' },
    { code: 'DAY-30', warranty_end: '2027-02-08' },
    { code: 'DAY-31', warranty_end: '2027-02-09' },
  );

  expect((await getPage(NEXT_30_DAYS)).codes).toEqual(['TODAY', 'DAY-30']);
});

it.each(['retired', 'lost'])('leaves a %s asset out of a warranty range', async status => {
  await tenant.insertAssets({ status, warranty_end: '2027-01-19' });

  expect((await getPage(NEXT_30_DAYS)).codes).toEqual([]);
});

it.each([
  [{ warrantyEndFrom: '2027-01-01' }, ['LATER']],
  [{ warrantyEndTo: '2027-01-01' }, ['EARLIER']],
])('accepts the open range %j', async (query, expectedCodes) => {
  await tenant.insertAssets(
    { code: 'EARLIER', warranty_end: '2020-01-01' },
    { code: 'LATER', warranty_end: '2030-01-01' },
    { code: 'NONE' },
  );

  expect((await getPage(query)).codes).toEqual(expectedCodes);
});

it.each([{ status: 'in_use' }, NEXT_30_DAYS])(
  'pages through 100 assets with equal sort values for %j',
  async query => {
    const assets = buildNumberedAssets(100, { name: 'Étagère', warranty_end: '2027-01-19' });
    await tenant.insertAssets(...assets);

    const firstPage = await getPage(query);
    const secondPage = await getPage({ ...query, cursor: firstPage.nextCursor });

    expect([...firstPage.codes, ...secondPage.codes]).toEqual(getCodes(assets));
    expect(secondPage.nextCursor).toBeNull();
  },
);

it("continues after the previous page's last asset is deleted", async () => {
  await tenant.insertAssets(...buildNumberedAssets(51));
  const { nextCursor } = await getPage({});

  await api.database.pool.query(`DELETE FROM assets WHERE code = 'A-050'`);

  expect((await getPage({ cursor: nextCursor })).codes).toEqual(['A-051']);
});

it.each([
  ['status', 'stolen'],
  ['warrantyEndTo', 'tomorrow'],
  ['cursor', 'not-a-cursor'],
])('refuses %s=%s and names the parameter', async (name, value) => {
  const { body } = await tenant.client.get(`/assets/list?${name}=${value}`).expect(400);

  expect(body.message).toContain(`${name}: `);
});
