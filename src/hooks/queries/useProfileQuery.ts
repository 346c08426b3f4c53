import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../../context/AuthContext';
import type { Profile } from '../../types/api';
import { queryKeys } from './queryKeys';

// Every tab's header reads the profile, and opening a tab should not request it again.
const STALE_TIME_MS = 15 * 60_000;

export function useProfileQuery(): UseQueryResult<Profile> {
  const session = useSession();

  return useQuery({
    queryKey: queryKeys.profile,
    queryFn: ({ signal }) => session.callApi((api, context) => api.getProfile(context), signal),
    staleTime: STALE_TIME_MS,
  });
}
