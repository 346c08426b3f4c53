import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { generate } from 'selfsigned';
import { expect, it, onTestFinished } from 'vitest';
import { createClient } from './support/apiClient.js';
import { createDatabase, dropDatabase, getDatabaseUrl } from './support/postgres.js';
import { startTestServer } from './support/testApi.js';
import { setUpTestDatabase } from './support/testDatabase.js';

const database = await setUpTestDatabase();

async function writeTlsFiles(certificate, key) {
  const directory = await mkdtemp(path.join(tmpdir(), 'tagbeam-tls-'));
  onTestFinished(() => rm(directory, { recursive: true }));

  const settings = {
    TLS_CERT_FILE: path.join(directory, 'cert.pem'),
    TLS_KEY_FILE: path.join(directory, 'key.pem'),
  };
  await writeFile(settings.TLS_CERT_FILE, certificate);
  await writeFile(settings.TLS_KEY_FILE, key);
  return settings;
}

it('serves HTTPS with the configured certificate', async () => {
  const pem = await generate([{ name: 'commonName', value: 'localhost' }], { algorithm: 'sha256' });

  const server = await startTestServer(database.url, await writeTlsFiles(pem.cert, pem.private));

  expect(server.url).toMatch(/^https:/);
  await createClient(server.url).get('/health').ca(pem.cert).expect(200);
});

it('refuses a certificate that is not PEM', async () => {
  const settings = await writeTlsFiles('not a certificate', 'not a key');

  await expect(startTestServer(database.url, settings)).rejects.toThrow('Cannot use TLS_CERT_FILE');
});

it('refuses a port that is in use', async () => {
  const { port } = new URL((await startTestServer(database.url)).url);

  await expect(startTestServer(database.url, { PORT: port })).rejects.toThrow(
    `Cannot listen on HOST=127.0.0.1 PORT=${port}`,
  );
});

it('refuses an unmigrated database', async () => {
  const databaseName = await createDatabase();
  onTestFinished(() => dropDatabase(databaseName));

  await expect(startTestServer(getDatabaseUrl(databaseName))).rejects.toThrow('npm run migrate');
});

it('refuses a database that does not exist', async () => {
  await expect(startTestServer(getDatabaseUrl(`${database.name}_missing`))).rejects.toThrow(
    'Cannot connect to PostgreSQL',
  );
});
