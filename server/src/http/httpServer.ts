import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import { format } from 'node:url';
import { ConfigurationError } from '../ConfigurationError.js';
import { getErrorMessage } from '../getErrorMessage.js';

// Longer than the 60 s after which common proxies close an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface TlsFiles {
  certFile: string;
  keyFile: string;
}

interface ListenOptions {
  host: string;
  port: number;
  tlsFiles: TlsFiles | null;
}

export interface RunningServer {
  url: string;
  /** Stops accepting connections, and resolves when the requests in flight have finished. */
  stop(): Promise<void>;
}

async function createHttpsServer({ certFile, keyFile }: TlsFiles): Promise<https.Server> {
  try {
    return https.createServer({
      cert: await readFile(certFile),
      key: await readFile(keyFile),
      // closeAllConnections() misses a connection that is still in its handshake.
      handshakeTimeout: SHUTDOWN_TIMEOUT_MS,
    });
  } catch (error) {
    throw new ConfigurationError(
      `Cannot use TLS_CERT_FILE=${certFile} with TLS_KEY_FILE=${keyFile}: ${getErrorMessage(error)}`,
    );
  }
}

/** Returns the bound port, which the operating system chooses when `port` is 0. */
async function bindServer(server: http.Server, host: string, port: number): Promise<number> {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new ConfigurationError(
      `Cannot listen on HOST=${host} PORT=${port}: ${getErrorMessage(error)}`,
    );
  }

  const address = server.address();
  return address && typeof address === 'object' ? address.port : port;
}

async function closeServer(server: http.Server): Promise<void> {
  const timeout = setTimeout(() => {
    server.closeAllConnections();
  }, SHUTDOWN_TIMEOUT_MS);

  await once(server.close(), 'close');
  clearTimeout(timeout);
}

export async function startHttpServer(
  handleRequest: http.RequestListener,
  { host, port, tlsFiles }: ListenOptions,
): Promise<RunningServer> {
  const server: http.Server = tlsFiles ? await createHttpsServer(tlsFiles) : http.createServer();
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;

  server.on('request', (request, response) => {
    // close() ends only the keep-alive connections that are idle at that moment.
    response.once('close', () => {
      if (!server.listening) {
        server.closeIdleConnections();
      }
    });
    handleRequest(request, response);
  });

  const boundPort = await bindServer(server, host, port);

  return {
    url: format({ protocol: tlsFiles ? 'https' : 'http', hostname: host, port: boundPort }),
    stop: () => closeServer(server),
  };
}
