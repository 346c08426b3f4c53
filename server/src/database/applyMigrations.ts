import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { ConfigurationError } from '../ConfigurationError.js';
import { MIGRATIONS_DIRECTORY, MIGRATIONS_TABLE } from './migrations.js';

// Checked first, because the runner reports this case with a stack trace as its message.
async function assertCanCreateTables(client: pg.ClientBase): Promise<void> {
  const { rowCount } = await client.query(`SELECT WHERE has_schema_privilege('public', 'CREATE')`);
  if (!rowCount) {
    throw new ConfigurationError(
      "The login in DATABASE_URL cannot create tables. Migrate as the database's owner.",
    );
  }
}

/** Applies all pending migrations in one transaction and returns their names. */
export async function applyMigrations(client: pg.ClientBase): Promise<string[]> {
  await assertCanCreateTables(client);

  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: MIGRATIONS_TABLE,
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
    return migrations.map(migration => migration.name);
  } catch (error) {
    if (error instanceof pg.DatabaseError) {
      throw new ConfigurationError(`No migration was applied: ${error.message}`, { cause: error });
    }
    throw error;
  }
}
