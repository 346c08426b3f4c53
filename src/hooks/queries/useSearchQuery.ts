import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../../context/AuthContext';
import { MAX_RESULT_COUNT } from '../../domain/search';
import type { SearchField, SearchQuery, SearchResponse } from '../../types/api';
import { queryKeys } from './queryKeys';

/** Carries its criteria, because it stays on screen while the next result loads. */
export interface SearchResult extends SearchResponse {
  term: string;
  field: SearchField;
}

export function useSearchQuery(
  criteria: Omit<SearchQuery, 'limit'>,
  isEnabled: boolean,
): UseQueryResult<SearchResult> {
  const session = useSession();
  const query = { ...criteria, limit: MAX_RESULT_COUNT };

  return useQuery({
    queryKey: queryKeys.search(query),
    queryFn: async ({ signal }) => {
      const response = await session.callApi(
        (api, context) => api.searchAssets(context, query),
        signal,
      );
      return { ...response, term: query.q, field: query.field };
    },
    enabled: isEnabled,
    placeholderData: isEnabled ? keepPreviousData : undefined,
  });
}
