import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { useSession } from '../../context/AuthContext';
import type { LookupResponse } from '../../types/api';
import { queryKeys } from './queryKeys';

interface Callbacks {
  onResponse: (response: LookupResponse, value: string) => void;
  onError: (error: Error, value: string) => void;
}

/** A mutation, although it only reads: each scan is an event whose result is never reused. */
export function useLookupMutation({
  onResponse,
  onError,
}: Callbacks): UseMutationResult<LookupResponse, Error, string> {
  const session = useSession();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (value: string) =>
      session.callApi((api, context) => api.lookUpAssets(context, value)),
    onSuccess: (response, value) => {
      // The response holds whole assets, so Asset Detail needs no request of its own.
      for (const asset of [...response.items, ...response.suggestions]) {
        queryClient.setQueryData(queryKeys.asset(asset.assetId), asset);
      }
      onResponse(response, value);
    },
    onError,
  });
}
