import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

import { SetupError } from './SetupError';

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

/** Binds and releases `port`, and returns its number. With 0, the system assigns a free port. */
export async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening').catch((error: unknown) => {
    throw new SetupError(`Port ${port} is in use. Stop the process that listens on it.`, {
      cause: error,
    });
  });

  const address = server.address();
  await once(server.close(), 'close');
  return typeof address === 'object' && address ? address.port : port;
}

export async function waitForResponse(url: string): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;

  while (Date.now() < deadline) {
    // The connection is refused until the server listens.
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new SetupError(`${url} did not respond within ${STARTUP_TIMEOUT_MS} ms.`);
}
