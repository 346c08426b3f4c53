import type { Network } from '../../../src/services/device/Network';
import { simulator } from '../simulator/simulator';

/** Starts connected whatever `navigator.onLine` says, since the local API needs no network. */
export function createNetwork(): Network {
  window.addEventListener('online', () => simulator.setState({ isOffline: false }));
  window.addEventListener('offline', () => simulator.setState({ isOffline: true }));

  return {
    isConnected: () => Promise.resolve(!simulator.getState().isOffline),
    subscribe: listener => simulator.subscribe(() => listener(!simulator.getState().isOffline)),
  };
}
