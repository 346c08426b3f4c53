import { isSearchable, needsSubstringSearch } from '../../src/domain/search';

it.each([
  ['d', false],
  ['🧰', false],
  ['de', true],
])('isSearchable(%j) is %s', (term, expected) => {
  expect(isSearchable(term)).toBe(expected);
});

it.each([
  ['de', 0, false],
  ['del', 49, true],
  ['del', 50, false],
])('needsSubstringSearch(%j) with %i prefix matches is %s', (term, matchCount, expected) => {
  expect(needsSubstringSearch(term, matchCount)).toBe(expected);
});
