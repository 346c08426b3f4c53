import { afterEach, expect, it } from 'vitest';
import { waitUntil } from '../support/faults.js';
import { queryCluster } from '../support/postgres.js';
import { setUpTestApi } from '../support/testApi.js';

const api = await setUpTestApi();
const { client } = await api.createTenant();
const databaseName = api.database.name;

/** Refuses new connections to this file's database, and drops those of the server. */
async function startOutage() {
  await queryCluster(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`);
  await queryCluster(
    `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
     WHERE datname = '${databaseName}' AND application_name = 'tagbeam'`,
  );
}

function endOutage() {
  return queryCluster(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`);
}

/** Sends requests in 8 loops, and collects their statuses until `stop` is called. */
function startLoad() {
  const statuses = [];
  let isRunning = true;

  const loops = Array.from({ length: 8 }, async () => {
    while (isRunning) {
      statuses.push((await client.get('/stats')).status);
    }
  });

  return {
    statuses,
    stop() {
      isRunning = false;
      return Promise.all(loops);
    },
  };
}

afterEach(endOutage);

it.each([
  ['get', '/health'],
  ['get', '/assets?recent=10'],
  ['post', '/auth/refresh'],
  ['post', '/auth/sign-in', { email: 'ada@example.com', password: 'password' }],
])('answers %s %s with 503 during an outage', async (method, path, body = undefined) => {
  await startOutage();

  const response = await client[method](path).send(body);

  expect(response).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
});

it('recovers by itself from an outage under load', async () => {
  const load = startLoad();
  await waitUntil(() => load.statuses.length > 50);

  await startOutage();
  await waitUntil(() => load.statuses.includes(503));
  await endOutage();
  await load.stop();

  expect(new Set(load.statuses)).toEqual(new Set([200, 503]));
  await client.get('/stats').expect(200);
});
