import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Asset } from '../types/api';
import { queryKeys } from './queries/queryKeys';
import { useRootNavigation } from './useRootNavigation';

/** Asset Detail shows the row's copy of the asset at once, and refreshes it in the background. */
export function useOpenAsset(): (asset: Asset) => void {
  const navigation = useRootNavigation();
  const queryClient = useQueryClient();

  return useCallback(
    asset => {
      const queryKey = queryKeys.asset(asset.assetId);
      if (queryClient.getQueryData<Asset>(queryKey)?.updatedAt !== asset.updatedAt) {
        queryClient.setQueryData(queryKey, asset, { updatedAt: 0 });
      }
      navigation.navigate('AssetDetail', { assetId: asset.assetId });
    },
    [navigation, queryClient],
  );
}
