import { expect, it } from 'vitest';
import { holdTransaction } from '../support/faults.js';
import { createTenant, setUpTestApi, startTestServer } from '../support/testApi.js';

const APP_TIMEOUT_MS = 10_000;

const api = await setUpTestApi();
const { pool } = api.database;

it("answers a blocked statement with 503 before the app's timeout", async () => {
  const { client } = await api.createTenant();
  await holdTransaction(pool, 'LOCK TABLE assets');

  await client.get('/assets/list').timeout(APP_TIMEOUT_MS).expect(503);
});

it("answers every request with 503 before the app's timeout when the pool is exhausted", async () => {
  const server = await startTestServer(api.database.url, { DATABASE_POOL_SIZE: '1' });
  const { client } = await createTenant(pool, server.url);
  await holdTransaction(pool, 'LOCK TABLE assets');

  // Without a pool timeout, these would wait for eight statement timeouts in turn.
  const responses = await Promise.all(
    Array.from({ length: 8 }, () => client.get('/assets/list').timeout(APP_TIMEOUT_MS)),
  );

  expect(responses.map(response => response.status)).toEqual(Array(8).fill(503));
});

it('keeps reading while another transaction updates every asset', async () => {
  const { client, insertAssets } = await api.createTenant();
  await insertAssets({ status: 'in_use' });
  await holdTransaction(pool, `UPDATE assets SET status = 'lost'`);

  const { body } = await client.get('/stats');

  expect(body.byStatus).toMatchObject({ in_use: 1, lost: 0 });
});
