import { pino } from 'pino';
import { afterAll, onTestFinished } from 'vitest';
import { readConfig } from '../../src/config.js';
import { startServer } from '../../src/startServer.js';
import { createClient, requestSignIn } from './apiClient.js';
import { insertAsset, insertOrganisation, insertUser } from './records.js';
import { setUpTestDatabase } from './testDatabase.js';

async function startLoggedServer(databaseUrl, settings) {
  const logLines = [];
  const server = await startServer(
    readConfig({ DATABASE_URL: databaseUrl, PORT: '0', ...settings }),
    pino({}, { write: line => logLines.push(line) }),
  );
  return { ...server, logLines };
}

/** Starts a server with `settings` as its environment, and stops it after the current test. */
export async function startTestServer(databaseUrl, settings = {}) {
  const server = await startLoggedServer(databaseUrl, settings);
  onTestFinished(server.stop);
  return server;
}

/** Creates an empty organisation and signs its only user in. */
export async function createTenant(pool, serverUrl) {
  const { id: orgId } = await insertOrganisation(pool);
  const user = await insertUser(pool, orgId);
  const { body } = await requestSignIn(serverUrl, user.email).expect(200);

  return {
    orgId,
    user,
    accessToken: body.accessToken,
    client: createClient(serverUrl, body.accessToken),
    insertAssets: (...assets) => Promise.all(assets.map(asset => insertAsset(pool, orgId, asset))),
  };
}

/** Gives a test file its own database and server. Call it at the top level of the file. */
export async function setUpTestApi() {
  const database = await setUpTestDatabase();
  const { url, logLines, stop } = await startLoggedServer(database.url, {});
  afterAll(stop);

  return { url, logLines, database, createTenant: () => createTenant(database.pool, url) };
}
