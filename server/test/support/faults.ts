import { onTestFinished, vi } from 'vitest';

const WAIT_OPTIONS = { timeout: 30_000, interval: 10 };

export function waitUntil(condition) {
  return vi.waitUntil(condition, WAIT_OPTIONS);
}

/** Runs `sql` in a transaction that holds its locks until the returned function commits it. */
export async function holdTransaction(pool, sql, values = []) {
  const client = await pool.connect();
  onTestFinished(async () => {
    await client.query('ROLLBACK');
    client.release();
  });

  await client.query('BEGIN');
  await client.query(sql, values);
  return () => client.query('COMMIT');
}

export function waitForBlockedStatement(pool) {
  return waitUntil(async () => {
    const { rowCount } = await pool.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database()
       AND application_name = 'tagbeam' AND wait_event_type = 'Lock'`,
    );
    return rowCount > 0;
  });
}
