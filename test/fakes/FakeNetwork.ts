import type { Network } from '../../src/services/device/Network';

export class FakeNetwork implements Network {
  private readonly listeners = new Set<(isConnected: boolean) => void>();
  private hasConnection = true;

  isConnected = async () => this.hasConnection;

  subscribe = (listener: (isConnected: boolean) => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  setConnected(isConnected: boolean) {
    this.hasConnection = isConnected;
    this.listeners.forEach(listener => listener(isConnected));
  }
}
