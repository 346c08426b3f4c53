import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { usePalette } from '../context/ThemeContext';
import { fixedColors } from '../theme/palette';
import { useIsOnline } from './useIsOnline';

interface PullToRefresh {
  refreshControl: ReactElement<RefreshControlProps>;
  /** For a button that does what pulling does. */
  buttonProps: { isBusy: boolean; isDisabled: boolean; onPress: () => void };
}

export function usePullToRefresh(refetch: () => Promise<unknown>): PullToRefresh {
  const palette = usePalette();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isBusy = isRefreshing && isOnline;

  function startRefresh(): void {
    if (!isOnline || isRefreshing) {
      return;
    }
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  const refreshControl = (
    <RefreshControl
      refreshing={isBusy}
      onRefresh={startRefresh}
      tintColor={palette.textMuted}
      colors={[fixedColors.brand]}
      progressBackgroundColor={palette.card}
    />
  );

  return { refreshControl, buttonProps: { isBusy, isDisabled: !isOnline, onPress: startRefresh } };
}
