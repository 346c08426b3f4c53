export interface ServerConfig {
  /** When set, the app uses only this server and Sign-in does not ask for an address. */
  fixedUrl: string | null;
  /** The server in use until the user enters another. When null, Sign-in asks first. */
  defaultUrl: string | null;
  /** Permits plain HTTP to loopback and emulator hosts. */
  allowsLocalHttp: boolean;
}

export const serverConfig: ServerConfig = {
  fixedUrl: null,
  defaultUrl: __DEV__ ? 'http://localhost:4000' : null,
  allowsLocalHttp: __DEV__,
};
