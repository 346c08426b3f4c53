import { readdir } from 'node:fs/promises';
import path from 'node:path';
import pg from 'pg';
import { ConfigurationError } from '../ConfigurationError.js';

export const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');
export const MIGRATIONS_TABLE = 'pgmigrations';

const UNDEFINED_TABLE = '42P01';

async function listAppliedMigrations(client: pg.ClientBase): Promise<string[]> {
  try {
    const { rows } = await client.query<{ name: string }>(`SELECT name FROM ${MIGRATIONS_TABLE}`);
    return rows.map(row => row.name);
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE) {
      return [];
    }
    throw error;
  }
}

export async function assertMigrated(client: pg.ClientBase): Promise<void> {
  const appliedNames = await listAppliedMigrations(client);
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);

  const pendingName = fileNames
    .filter(fileName => fileName.endsWith('.sql'))
    .map(fileName => path.basename(fileName, '.sql'))
    .find(name => !appliedNames.includes(name));

  if (pendingName) {
    throw new ConfigurationError(
      `The database lacks migration ${pendingName}. Run "npm run migrate" first.`,
    );
  }
}
