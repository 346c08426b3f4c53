import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../../context/AuthContext';
import type { Asset, Stats } from '../../types/api';
import { formatIsoDate } from '../../utils/formatDate';
import { queryKeys } from './queryKeys';

const RECENT_ASSET_COUNT = 10;

export interface DashboardData {
  stats: Stats;
  recentAssets: Asset[];
}

export function useDashboardQuery(): UseQueryResult<DashboardData> {
  const session = useSession();
  const isFocused = useIsFocused();

  return useQuery({
    queryKey: queryKeys.dashboard,
    queryFn: async ({ signal }) => {
      const today = formatIsoDate(new Date());
      const [stats, recent] = await Promise.all([
        session.callApi((api, context) => api.getStats(context, today), signal),
        session.callApi((api, context) => api.getRecentAssets(context, RECENT_ASSET_COUNT), signal),
      ]);
      return { stats, recentAssets: recent.items };
    },
    // Stale totals are then refreshed when the user returns to the tab.
    enabled: isFocused,
  });
}
