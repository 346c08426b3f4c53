import { beforeEach, expect, it } from 'vitest';
import { getCodes } from '../../../support/apiClient.js';
import { buildNumberedAssets } from '../../../support/records.js';
import { setUpTestApi } from '../../../support/testApi.js';

const api = await setUpTestApi();

let tenant;

beforeEach(async () => {
  tenant = await api.createTenant();
});

async function searchAssets(query) {
  const { body } = await tenant.client.get('/assets').query(query).expect(200);
  return { ...body, codes: getCodes(body.items) };
}

it.each([
  ['  DELL ', 'Dell Latitude'],
  ['étag', 'Étagère'],
  ['ÉTAG', 'Étagère'],
  ['etag', 'Étagère'],
  ['e\u0301tag', 'Étagère'],
  ['may chi', 'Máy chiếu'],
  ['ноут', 'Ноутбук'],
  ['ΠΡΟΣ', 'Προσαρμογέας'],
  ['会议', '会议室投影仪'],
  ['ab', 'ab😀'],
])('finds by "%s" the name "%s"', async (q, name) => {
  await tenant.insertAssets({ name });

  expect((await searchAssets({ q })).items).toMatchObject([{ name, matchedFields: ['name'] }]);
});

it.each([
  ['lt_', ['LT_01']],
  ['%%', []],
  ['01', []],
  ['\u0301\u0301', []],
  [`' OR '' = '`, []],
])('takes the term "%s" as a literal prefix', async (q, expectedCodes) => {
  await tenant.insertAssets({ code: 'LT_01' }, { code: 'LTX01' });

  expect((await searchAssets({ q })).codes).toEqual(expectedCodes);
});

it('returns an asset once, with every field that matched', async () => {
  await tenant.insertAssets({ name: 'SN-00 reader', serial_number: 'SN-0042', brand: 'Zebra' });

  const { items } = await searchAssets({ q: 'sn-00' });

  expect(items).toMatchObject([{ matchedFields: ['name', 'serial'] }]);
});

it.each(['code', 'name', 'serial', 'brand', 'model'])('searches only the field %s', async field => {
  await tenant.insertAssets(
    { code: 'XX' },
    { code: 'A-2', name: 'XX' },
    { code: 'A-3', serial_number: 'XX' },
    { code: 'A-4', brand: 'XX' },
    { code: 'A-5', model: 'XX' },
  );

  const { items } = await searchAssets({ q: 'xx', field });

  expect(items).toMatchObject([{ matchedFields: [field] }]);
});

it('orders by exact code, then name, then code', async () => {
  await tenant.insertAssets(
    { code: 'AB', name: 'Zoom lens' },
    { code: 'AB-1', name: 'Fan' },
    { code: 'AB-2', name: 'écran' },
    { code: 'AB-3', name: 'Dock' },
    { code: 'AB-4', name: 'Dock' },
  );

  expect((await searchAssets({ q: 'ab' })).codes).toEqual(['AB', 'AB-3', 'AB-4', 'AB-2', 'AB-1']);
});

it("takes the first 50 matches in the field's order before it sorts by name", async () => {
  const firstAssets = buildNumberedAssets(50, { name: 'Monitor' });
  await tenant.insertAssets(...firstAssets, { code: 'A-051', name: 'Cable' });

  expect((await searchAssets({ q: 'a-' })).codes).toEqual(getCodes(firstAssets));
});

it.each([
  { assetCount: 50, limit: 50, hasMore: false },
  { assetCount: 51, limit: 50, hasMore: true },
  { assetCount: 3, limit: 2, hasMore: true },
])(
  'reports hasMore=$hasMore for $assetCount matches and limit $limit',
  async ({ assetCount, limit, hasMore }) => {
    await tenant.insertAssets(...buildNumberedAssets(assetCount));

    const result = await searchAssets({ q: 'a-', limit });

    expect(result.items).toHaveLength(limit);
    expect(result.hasMore).toBe(hasMore);
  },
);

it.each([
  ['a missing term', {}, 'q'],
  ['a blank term', { q: '  ' }, 'q'],
  ['a term of 256 characters', { q: 'x'.repeat(256) }, 'q'],
  ['a term with NUL', { q: 'a\0b' }, 'q'],
  ['an unknown field', { q: 'ab', field: 'location' }, 'field'],
  ['a limit of 51', { q: 'ab', limit: 51 }, 'limit'],
])('refuses %s and names the parameter', async (_description, query, parameterName) => {
  const { body } = await tenant.client.get('/assets').query(query).expect(400);

  expect(body.message).toContain(`${parameterName}: `);
});
