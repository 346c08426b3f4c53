import { expect, it } from 'vitest';
import { getCodes } from '../../support/apiClient.js';
import { setUpTestApi } from '../../support/testApi.js';

const api = await setUpTestApi();

it('returns the requested number of assets, most recently updated first', async () => {
  const { client, insertAssets } = await api.createTenant();
  await insertAssets(
    { code: 'A-1', updated_at: '2026-02-01' },
    { code: 'A-2', updated_at: '2026-01-01' },
    { code: 'A-3', updated_at: '2026-03-01' },
  );

  const { body } = await client.get('/assets?recent=2');

  expect(getCodes(body.items)).toEqual(['A-3', 'A-1']);
});

it.each(['0', '51', '1.5', 'ten', ''])('refuses recent=%s', async recent => {
  const { client } = await api.createTenant();

  await client.get('/assets').query({ recent }).expect(400);
});
