import type { ServerConfig } from '../config/serverConfig';
import type { Settings } from '../types/settings';

/** Loopback, and the host machine as the Android and Genymotion emulators see it. */
const LOCAL_HOSTS = ['localhost', '127.0.0.1', '[::1]', '10.0.2.2', '10.0.3.2'];

const MAX_PORT = 65_535;

// React Native's URL class does not validate its input. Groups: scheme, host, port, path.
const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?([a-z\d-]+(?:\.[a-z\d-]+)*|\[[a-f\d:]+\])(?::(\d+))?(\/[\w.~%/-]*)?$/i;

export type AddressProblem = 'malformed' | 'insecure';

type ParsedAddress = { isValid: true; url: string } | { isValid: false; problem: AddressProblem };

/** Converts what a user types to a base URL. An address without a scheme means HTTPS. */
export function parseServerAddress(address: string, allowsLocalHttp: boolean): ParsedAddress {
  const match = ADDRESS_PATTERN.exec(address.trim());
  const [, scheme = 'https', host, port, path = ''] = match ?? [];
  if (host === undefined || Number(port) > MAX_PORT) {
    return { isValid: false, problem: 'malformed' };
  }

  const isHttpAllowed = allowsLocalHttp && LOCAL_HOSTS.includes(host.toLowerCase());
  if (scheme.toLowerCase() === 'http' && !isHttpAllowed) {
    return { isValid: false, problem: 'insecure' };
  }

  const authority = port === undefined ? host : `${host}:${port}`;
  const origin = `${scheme}://${authority}`.toLowerCase();
  return { isValid: true, url: origin + path.replace(/\/+$/, '') };
}

export function formatServerAddress(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}

export function resolveServerUrl(config: ServerConfig, settings: Settings): string | null {
  return config.fixedUrl ?? settings.serverUrl ?? config.defaultUrl;
}
