import { mergeSearchResults } from '../../../src/screens/Search/mergeSearchResults';
import { buildAssets } from '../../fakes/records';

it('cuts 30 prefix and 30 other matches to 50 rows, and reports that more exist', () => {
  const items = buildAssets(60).map(asset => ({ ...asset, matchedFields: [] }));
  const result = { term: 'chair', field: 'all', hasMore: false } as const;

  const merged = mergeSearchResults(
    { ...result, items: items.slice(0, 30) },
    { ...result, items: items.slice(30) },
  );

  expect(merged.items).toHaveLength(50);
  expect(merged.hasMore).toBe(true);
});
