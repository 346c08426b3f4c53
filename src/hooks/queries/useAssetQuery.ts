import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../../context/AuthContext';
import type { Asset } from '../../types/api';
import { queryKeys } from './queryKeys';

export function useAssetQuery(assetId: string): UseQueryResult<Asset> {
  const session = useSession();

  return useQuery({
    queryKey: queryKeys.asset(assetId),
    queryFn: ({ signal }) =>
      session.callApi((api, context) => api.getAsset(context, assetId), signal),
  });
}
