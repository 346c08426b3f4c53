import type { QueryState } from '../../components/states/QueryContent';
import { isSearchable, needsSubstringSearch } from '../../domain/search';
import { useSearchQuery } from '../../hooks/queries/useSearchQuery';
import type { SearchField } from '../../types/api';
import { type MergedResults, mergeSearchResults } from './mergeSearchResults';

/** Presents the prefix search and the substring search that follows it as one query. */
export function useAssetSearch(term: string, field: SearchField): QueryState<MergedResults> {
  const prefixQuery = useSearchQuery({ q: term, field, match: 'prefix' }, isSearchable(term));
  const prefixResult = prefixQuery.data;

  // Follows the prefix result on screen, which can still be that of the previous term or field.
  const substringQuery = useSearchQuery(
    { q: prefixResult?.term ?? '', field: prefixResult?.field ?? field, match: 'contains' },
    prefixResult !== undefined &&
      needsSubstringSearch(prefixResult.term, prefixResult.items.length),
  );

  function getResults(): MergedResults | undefined {
    if (prefixResult === undefined) {
      return undefined;
    }

    const isSubstringPending = substringQuery.isEnabled && !substringQuery.dataUpdatedAt;
    if (isSubstringPending && prefixResult.items.length > 0) {
      return mergeSearchResults(prefixResult, undefined);
    }

    // An empty list means "no match" only after both searches have answered.
    const results = mergeSearchResults(prefixResult, substringQuery.data);
    return isSubstringPending && results.items.length === 0 ? undefined : results;
  }

  const lastQuery = prefixQuery.isError ? prefixQuery : substringQuery;
  return {
    data: getResults(),
    error: lastQuery.error,
    isFetching: prefixQuery.isFetching || substringQuery.isFetching,
    refetch: lastQuery.refetch,
  };
}
