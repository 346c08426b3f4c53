import { getCodes, STORE_ROOM_CHAIRS } from './support/assets';
import { expect, test } from './support/fixtures';

const DEFAULT_QUERY = { field: 'all', match: 'prefix', limit: 50 } as const;

const CASES = [
  ['ignores letter case and surrounding spaces', { q: ' sn-00 ' }, ['IT-00042']],
  ['ignores accents', { q: 'etag' }, ['LT_01']],
  ['treats _ as a literal character', { q: 'lt_' }, ['LT_01']],
  ['treats % as a literal character', { q: '%%' }, []],
  ['matches only the start of a field by default', { q: 'latitude' }, []],
  ['matches inside a field on request', { q: 'latitude', match: 'contains' }, ['IT-00042']],
  [
    'includes prefix matches among substring matches',
    { q: 'dell', match: 'contains' },
    ['IT-00042'],
  ],
  ['matches the chosen field', { q: 'p16', field: 'model' }, ['IT-00042']],
  ['ignores the fields that were not chosen', { q: 'p16', field: 'name' }, []],
  ['sorts an exact code first, then by name', { q: 'dock' }, ['DOCK', 'DOCK-2', 'DOCK-1']],
] as const;

for (const [title, query, expectedCodes] of CASES) {
  test(title, async ({ api, session }) => {
    const { items } = await api.searchAssets(session, { ...DEFAULT_QUERY, ...query });

    expect(getCodes(items)).toEqual(expectedCodes);
  });
}

test('returns an asset once, with each field that matched', async ({ api, session }) => {
  const response = await api.searchAssets(session, { ...DEFAULT_QUERY, q: 'dell' });

  expect(response).toMatchObject({
    items: [{ code: 'IT-00042', matchedFields: ['name', 'brand'] }],
    hasMore: false,
  });
});

test('returns the first 50 of 60 matches and reports that more exist', async ({ api, session }) => {
  const { items, hasMore } = await api.searchAssets(session, { ...DEFAULT_QUERY, q: 'chair' });

  expect(getCodes(items)).toEqual(getCodes(STORE_ROOM_CHAIRS.slice(0, 50)));
  expect(hasMore).toBe(true);
});

test('refuses a substring of fewer than 3 characters', async ({ api, session }) => {
  const request = api.searchAssets(session, { ...DEFAULT_QUERY, q: 'de', match: 'contains' });

  await expect(request).rejects.toMatchObject({ kind: 'invalid_request' });
});
