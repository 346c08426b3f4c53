import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { ConfigurationError } from '../ConfigurationError.js';
import { MIGRATIONS_DIRECTORY, MIGRATIONS_TABLE } from './migrations.js';

/** Applies all pending migrations in one transaction and returns their names. */
export async function applyMigrations(client: pg.ClientBase): Promise<string[]> {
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
