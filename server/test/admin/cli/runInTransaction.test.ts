import { expect, it } from 'vitest';
import { runInTransaction } from '../../../src/admin/cli/runInTransaction.js';
import { insertOrganisation } from '../../support/records.js';
import { setUpTestDatabase } from '../../support/testDatabase.js';

const { url, pool } = await setUpTestDatabase();
const context = { env: { DATABASE_URL: url } };

it('rolls back when the body throws', async () => {
  const result = runInTransaction(context, async client => {
    await insertOrganisation(client);
    throw new Error('Failed after a write');
  });

  await expect(result).rejects.toThrow('Failed after a write');
  expect(await pool.query('SELECT FROM organisations')).toMatchObject({ rowCount: 0 });
});

it('says that the connection was lost', async () => {
  const result = runInTransaction(context, client => {
    client.connection.stream.destroy();
    return client.query('SELECT 1');
  });

  await expect(result).rejects.toThrow('Lost the connection to PostgreSQL');
});
