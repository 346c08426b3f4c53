import { expect, it } from 'vitest';
import { getCodes } from '../../../support/apiClient.js';
import { buildNumberedAssets } from '../../../support/records.js';
import { setUpTestApi } from '../../../support/testApi.js';

const api = await setUpTestApi();

async function searchAssets(assets, query) {
  const { client, insertAssets } = await api.createTenant();
  await insertAssets(...assets);
  return client.get('/assets').query({ match: 'contains', ...query });
}

it.each([
  ['0042', { serial_number: 'SN-0042' }, 'serial'],
  ['latitude', { name: 'Dell Latitude 5440' }, 'name'],
  ['dell', { name: 'Dell Latitude 5440' }, 'name'],
  ['1/2', { name: 'Socket 1/2 inch' }, 'name'],
  ['GERE', { model: 'Étagère' }, 'model'],
  ['投影仪', { name: '会议室投影仪' }, 'name'],
])('finds "%s" in %o', async (q, asset, expectedField) => {
  const { body } = await searchAssets([asset], { q });

  expect(body.items).toMatchObject([{ matchedFields: [expectedField] }]);
});

it.each([
  ['t_0', ['LT_01']],
  ['t＿0', ['LT_01']],
  ['t\\0', ['LT\\01']],
  ['%%%', []],
])('treats no character of "%s" as a wildcard', async (q, expectedCodes) => {
  const assets = [{ code: 'LT_01' }, { code: 'LTX01' }, { code: 'LT\\01' }];

  const { body } = await searchAssets(assets, { q });

  expect(getCodes(body.items)).toEqual(expectedCodes);
});

it('searches only the chosen field', async () => {
  const assets = [{ code: 'A-0042' }, { code: 'A-2', serial_number: 'SN-0042' }];

  const { body } = await searchAssets(assets, { q: '0042', field: 'serial' });

  expect(getCodes(body.items)).toEqual(['A-2']);
});

it('returns 50 of 51 matches and reports that more exist', async () => {
  const { body } = await searchAssets(buildNumberedAssets(51, { name: 'Monitor' }), { q: 'nit' });

  expect(body.items).toHaveLength(50);
  expect(body.hasMore).toBe(true);
});

it('refuses a term of 2 characters', async () => {
  const response = await searchAssets([], { q: 'ab' });

  expect(response.status).toBe(400);
  expect(response.body.message).toContain('match=contains needs 3 characters or more');
});
