import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';

import { useSession } from '../../context/AuthContext';
import { EXPIRING_WINDOW_DAYS } from '../../domain/warranty';
import type { Asset, AssetListQuery, AssetListResponse } from '../../types/api';
import type { AssetListFilter } from '../../types/navigation';
import { formatIsoDate } from '../../utils/formatDate';
import { queryKeys } from './queryKeys';

type AssetPages = InfiniteData<AssetListResponse>;

const FIRST_PAGE: Pick<AssetListQuery, 'cursor'> = {};

interface AssetListQueryResult {
  query: UseInfiniteQueryResult<Asset[]>;
  refreshList: () => Promise<unknown>;
  loadNextPage: () => void;
}

export function useAssetListQuery(filter: AssetListFilter): AssetListQueryResult {
  const session = useSession();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.assetList(filter);

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      session.callApi(
        (api, context) => api.listAssets(context, { ...buildListQuery(filter), ...pageParam }),
        signal,
      ),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: ({ nextCursor }) => (nextCursor === null ? null : { cursor: nextCursor }),
    select: flattenPages,
    // A refetch requests every loaded page in turn, so only the user starts one.
    staleTime: Infinity,
    gcTime: 0,
  });

  function refreshList(): Promise<unknown> {
    queryClient.setQueryData<AssetPages>(
      queryKey,
      data => data && { pages: data.pages.slice(0, 1), pageParams: [FIRST_PAGE] },
    );
    return query.refetch();
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  return { query, refreshList, loadNextPage };
}

function buildListQuery(filter: AssetListFilter): AssetListQuery {
  switch (filter.kind) {
    case 'status':
      return { status: filter.status };
    case 'location':
      return { location: filter.location };
    case 'expiringWarranty': {
      const today = new Date();
      return {
        warrantyEndFrom: formatIsoDate(today),
        warrantyEndTo: formatIsoDate(addDays(today, EXPIRING_WINDOW_DAYS)),
      };
    }
  }
}

/** An asset that is renamed between two page requests can be on both pages. */
function flattenPages({ pages }: AssetPages): Asset[] {
  const assets = pages.flatMap(page => page.items);
  return [...new Map(assets.map(asset => [asset.assetId, asset])).values()];
}
