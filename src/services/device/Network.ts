/** "Connected" means that a network interface is up, so a server on a closed LAN is valid. */
export interface Network {
  isConnected: () => Promise<boolean>;
  /** Returns a function that removes the listener. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}
