import { pino } from 'pino';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { openDatabase } from '../src/database/database.js';
import { startMaintenance } from '../src/maintenance.js';
import { backdateSignIn, expireTokens } from './support/accounts.js';
import { buildNumberedAssets } from './support/records.js';
import { setUpTestApi } from './support/testApi.js';

const api = await setUpTestApi();
const { pool } = api.database;

const logger = pino({ level: 'silent' });
const database = openDatabase(api.database.url, 1, logger);
afterAll(() => database.close());

function runMaintenanceOnce() {
  const stopMaintenance = startMaintenance(database, logger);
  return stopMaintenance();
}

async function countTokens(userId) {
  const { rowCount } = await pool.query(
    'SELECT FROM access_tokens JOIN sessions ON sessions.id = session_id WHERE user_id = $1',
    [userId],
  );
  return rowCount;
}

it.each([
  { signInAge: '20 days', expiryAge: '13 days', expectedCount: 1 },
  { signInAge: '20 days', expiryAge: '15 days', expectedCount: 0 },
  { signInAge: '91 days', expiryAge: '1 day', expectedCount: 0 },
])(
  'leaves $expectedCount tokens $signInAge after sign-in and $expiryAge after expiry',
  async ({ signInAge, expiryAge, expectedCount }) => {
    const { user } = await api.createTenant();
    await backdateSignIn(pool, user.id, signInAge);
    await expireTokens(pool, user.id, expiryAge);

    await runMaintenanceOnce();

    expect(await countTokens(user.id)).toBe(expectedCount);
  },
);

it('deletes only the rate limits that have expired', async () => {
  await pool.query(`INSERT INTO rate_limits VALUES ('expired', 1, $1), ('current', 1, $2)`, [
    Date.now() - 1,
    Date.now() + 900_000,
  ]);

  await runMaintenanceOnce();

  expect((await pool.query('SELECT key FROM rate_limits')).rows).toEqual([{ key: 'current' }]);
});

it.each(['status_count_deltas', 'warranty_count_deltas'])(
  'compacts %s to their sum',
  async table => {
    const { orgId, insertAssets } = await api.createTenant();
    await insertAssets(...buildNumberedAssets(3, { warranty_end: '2027-01-19' }));

    await runMaintenanceOnce();

    const { rows } = await pool.query(`SELECT delta FROM ${table} WHERE org_id = $1`, [orgId]);
    expect(rows).toEqual([{ delta: 3 }]);
  },
);

it('runs again a minute after a failed run', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const failingDatabase = { query: vi.fn().mockRejectedValue(new Error('Connection refused')) };

  const stopMaintenance = startMaintenance(failingDatabase, logger);
  await vi.advanceTimersByTimeAsync(60_000);
  await stopMaintenance();

  expect(failingDatabase.query).toHaveBeenCalledTimes(2);
});
