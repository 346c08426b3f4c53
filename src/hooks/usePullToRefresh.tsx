import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { usePalette } from '../context/ThemeContext';
import { fixedColors } from '../theme/palette';
import { useIsOnline } from './useIsOnline';

interface PullToRefresh {
  refreshControl: ReactElement<RefreshControlProps>;
  canRefresh: boolean;
  startRefresh: () => void;
}

export function usePullToRefresh(refetch: () => Promise<unknown>): PullToRefresh {
  const palette = usePalette();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const canRefresh = isOnline && !isRefreshing;

  function startRefresh(): void {
    if (!canRefresh) {
      return;
    }
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={startRefresh}
      tintColor={palette.textMuted}
      colors={[fixedColors.brand]}
      progressBackgroundColor={palette.card}
    />
  );

  return { refreshControl, canRefresh, startRefresh };
}
