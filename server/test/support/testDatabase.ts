import pg from 'pg';
import { afterAll, inject } from 'vitest';
import { createTypeParsers } from '../../src/database/typeParsers.js';
import { createDatabase, dropDatabase, getDatabaseUrl } from './postgres.js';

/**
 * Gives a test file its own migrated database, and drops it after the file's last test.
 * Call it at the top level of the file. `pool` connects as the database's owner.
 */
export async function setUpTestDatabase() {
  const name = await createDatabase(inject('templateName'));
  const url = getDatabaseUrl(name);
  const pool = new pg.Pool({ connectionString: url, types: createTypeParsers() });

  afterAll(async () => {
    await pool.end();
    await dropDatabase(name);
  });

  return { name, url, pool };
}
