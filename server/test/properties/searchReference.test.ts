import fc from 'fast-check';
import { expect, it } from 'vitest';
import { setUpTestApi } from '../support/testApi.js';

fc.configureGlobal({ seed: 1, numRuns: 150 });

const COLUMN_BY_FIELD = {
  code: 'code',
  name: 'name',
  serial: 'serial_number',
  brand: 'brand',
  model: 'model',
};

// A small alphabet makes matches, ties and fields with more than 50 matches frequent.
function createTextArbitrary(minLength, maxLength) {
  return fc.string({ unit: fc.constantFrom(...'eEéÉяЯ1_%\\'), minLength, maxLength });
}

const valueArbitrary = createTextArbitrary(1, 6);
const assetArbitrary = fc.record({
  code: valueArbitrary,
  name: valueArbitrary,
  serial_number: fc.option(valueArbitrary),
  brand: fc.option(valueArbitrary),
  model: fc.option(valueArbitrary),
});
const fieldArbitrary = fc.constantFrom('all', ...Object.keys(COLUMN_BY_FIELD));

const [assets] = fc.sample(
  fc.uniqueArray(assetArbitrary, { minLength: 200, maxLength: 200, selector: asset => asset.code }),
  1,
);

const api = await setUpTestApi();
const tenant = await api.createTenant();
await tenant.insertAssets(...assets);

const normaliseText = text => (text ?? '').toLowerCase().replaceAll('é', 'e');
const getSearchText = (asset, field) => normaliseText(asset[COLUMN_BY_FIELD[field]]);
const compareBytes = (left, right) => Buffer.compare(Buffer.from(left), Buffer.from(right));

/** Every match, in the order of the response. */
function findMatches(q, searchField, isMatch) {
  const term = normaliseText(q);
  const fields = searchField === 'all' ? Object.keys(COLUMN_BY_FIELD) : [searchField];
  const getRank = asset => (normaliseText(asset.code) === term ? 0 : 1);

  return assets
    .map(asset => ({
      ...asset,
      matchedFields: fields.filter(field => isMatch(getSearchText(asset, field), term)),
    }))
    .filter(asset => asset.matchedFields.length > 0)
    .sort(
      (left, right) =>
        getRank(left) - getRank(right) ||
        left.name.localeCompare(right.name, 'en') ||
        compareBytes(left.code, right.code),
    );
}

function getFirstMatchesOfField(matches, field) {
  return matches
    .filter(asset => asset.matchedFields.includes(field))
    .sort(
      (left, right) =>
        compareBytes(getSearchText(left, field), getSearchText(right, field)) ||
        compareBytes(left.code, right.code),
    )
    .slice(0, 50);
}

function summariseItems(items) {
  return items.map(({ code, matchedFields }) => ({ code, matchedFields }));
}

it('prefix search agrees with an in-memory reference', async () => {
  await fc.assert(
    fc.asyncProperty(createTextArbitrary(1, 3), fieldArbitrary, async (q, field) => {
      const matches = findMatches(q, field, (text, term) => text.startsWith(term));
      const candidates = Object.keys(COLUMN_BY_FIELD).flatMap(name =>
        getFirstMatchesOfField(matches, name),
      );
      const expectedItems = matches.filter(asset => candidates.includes(asset)).slice(0, 50);

      const { body } = await tenant.client.get('/assets').query({ q, field });

      expect(summariseItems(body.items)).toEqual(summariseItems(expectedItems));
      expect(body.hasMore).toBe(matches.length > 50);
    }),
  );
});

it('substring search agrees with an in-memory reference for up to 50 matches', async () => {
  await fc.assert(
    fc.asyncProperty(createTextArbitrary(3, 4), fieldArbitrary, async (q, field) => {
      const matches = findMatches(q, field, (text, term) => text.includes(term));
      fc.pre(matches.length <= 50);

      const { body } = await tenant.client.get('/assets').query({ q, field, match: 'contains' });

      expect(summariseItems(body.items)).toEqual(summariseItems(matches));
    }),
  );
});
