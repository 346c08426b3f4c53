import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsInForeground } from '../hooks/useIsInForeground';
import type { Network } from '../services/device/Network';

/** Makes queries pause offline, and refetch stale data on reconnect and in the foreground. */
export function useQueryManagers(network: Network): void {
  const isInForeground = useIsInForeground();

  useEffect(() => {
    onlineManager.setEventListener(network.subscribe);
  }, [network]);

  useEffect(() => {
    focusManager.setFocused(isInForeground);
  }, [isInForeground]);
}
