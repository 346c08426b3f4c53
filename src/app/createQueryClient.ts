import { QueryClient } from '@tanstack/react-query';

import { queryKeys } from '../hooks/queries/queryKeys';
import { isApiError } from '../services/api/ApiError';
import type { Profile } from '../types/api';

const STALE_TIME_MS = 30_000;
const RETRY_DELAY_MS = 400;

/** One quick retry hides a dropped connection; a timeout or a 4xx is reported at once. */
function shouldRetry(failureCount: number, error: Error): boolean {
  const isTransient = isApiError(error, 'unreachable') || isApiError(error, 'server_error');
  return isTransient && failureCount === 0;
}

export function createQueryClient(initialProfile: Profile | undefined): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, retry: shouldRetry, retryDelay: RETRY_DELAY_MS },
      // An offline scan fails at once. Paused, it would open an asset on reconnect.
      mutations: { networkMode: 'always' },
    },
  });

  queryClient.setQueryData(queryKeys.profile, initialProfile);
  return queryClient;
}
