import { spawnSync } from 'node:child_process';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createClient, requestSignIn } from './support/apiClient.js';
import { holdTransaction, waitForBlockedStatement, waitUntil } from './support/faults.js';
import { SERVER_DIRECTORY, startServerProcess } from './support/serverProcess.js';
import { createTenant } from './support/testApi.js';
import { setUpTestDatabase } from './support/testDatabase.js';

const MAIN_ARGUMENTS = ['--import', 'tsx', 'src/main.ts'];

const { url: databaseUrl, pool } = await setUpTestDatabase();

function startProcess() {
  return startServerProcess(MAIN_ARGUMENTS, { DATABASE_URL: databaseUrl });
}

function isRefusingConnections(serverUrl) {
  return createClient(serverUrl)
    .get('/health')
    .then(
      () => false,
      () => true,
    );
}

it('reports a configuration error as one line, with exit code 1', () => {
  const { status, stderr } = spawnSync(process.execPath, MAIN_ARGUMENTS, {
    cwd: SERVER_DIRECTORY,
    env: {},
    encoding: 'utf8',
  });

  expect(stderr).toMatch(/^DATABASE_URL must be set .*\n$/);
  expect(status).toBe(1);
});

it('finishes a request in flight on SIGTERM, then exits with code 0', async () => {
  const server = await startProcess();
  onTestFinished(server.stop);
  const { client } = await createTenant(pool, server.url);
  const releaseLock = await holdTransaction(pool, 'LOCK TABLE assets');
  const pendingStatus = client.get('/assets/list').then(response => response.status);
  await waitForBlockedStatement(pool);

  const pendingExitCode = server.stop();
  await waitUntil(() => isRefusingConnections(server.url));
  await releaseLock();

  expect(await pendingStatus).toBe(200);
  expect(await pendingExitCode).toBe(0);
});

describe('two processes', () => {
  let firstServer;
  let secondServer;

  beforeAll(async () => {
    [firstServer, secondServer] = await Promise.all([startProcess(), startProcess()]);
    return () => Promise.all([firstServer.stop(), secondServer.stop()]);
  });

  it('share tokens', async () => {
    const { accessToken } = await createTenant(pool, firstServer.url);

    await createClient(secondServer.url, accessToken).get('/me').expect(200);
  });

  it('share a sign-out', async () => {
    const { client, accessToken } = await createTenant(pool, firstServer.url);
    await client.get('/me').expect(200);

    await createClient(secondServer.url, accessToken).post('/auth/sign-out');

    await client.get('/me').expect(401);
  });

  it('share the sign-in rate limit', async () => {
    const email = 'nobody@example.com';
    await Promise.all(Array.from({ length: 10 }, () => requestSignIn(firstServer.url, email)));

    await requestSignIn(secondServer.url, email).expect(429);
  });
});
