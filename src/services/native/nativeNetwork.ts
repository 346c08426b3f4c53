import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';

import type { Network } from '../device/Network';

export function createNativeNetwork(): Network {
  // On iOS, NetInfo otherwise polls a Google host for `isInternetReachable`, which the app ignores.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isConnected: async () => hasConnection(await NetInfo.fetch()),

    subscribe(listener) {
      const removeListener = NetInfo.addEventListener(state => listener(hasConnection(state)));
      const appStateSubscription = AppState.addEventListener('change', refreshInForeground);

      return () => {
        removeListener();
        appStateSubscription.remove();
      };
    },
  };
}

/** `isConnected` is null until the platform reports, which must not block requests. */
function hasConnection(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

/** iOS sends no event for a connectivity change that happens while the app is in the background. */
function refreshInForeground(appState: AppStateStatus): void {
  if (appState === 'active') {
    void NetInfo.refresh();
  }
}
