import type pg from 'pg';
import { ConfigurationError } from '../ConfigurationError.js';
import { API_ROLE } from './database.js';
import { assertMigrated } from './migrations.js';

/** Checks that the database is migrated and that the client's login can act as API_ROLE. */
export async function assertReady(client: pg.ClientBase): Promise<void> {
  const { rowCount } = await client.query(
    `SELECT FROM pg_roles WHERE rolname = $1 AND NOT pg_has_role(oid, 'MEMBER')`,
    [API_ROLE],
  );
  if (rowCount) {
    throw new ConfigurationError(
      `The login in DATABASE_URL lacks the role ${API_ROLE}. Run "GRANT ${API_ROLE} TO <login>".`,
    );
  }

  await assertMigrated(client);
}
