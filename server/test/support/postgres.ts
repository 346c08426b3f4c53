import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { applyMigrations } from '../../src/database/applyMigrations.js';
import { runWithClient } from '../../src/database/client.js';

// Linux packages use the first, and macOS installers the second.
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** DATABASE_URL, or psql's defaults. pg's own default is TCP, where Debian asks for a password. */
function getClusterUrl(): string {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER, PGDATABASE = 'postgres' } = process.env;
  if (DATABASE_URL) {
    return DATABASE_URL;
  }

  const socketDirectory = SOCKET_DIRECTORIES.find(directory =>
    existsSync(`${directory}/.s.PGSQL.${PGPORT}`),
  );
  const parameters = new URLSearchParams({
    host: PGHOST ?? socketDirectory ?? 'localhost',
    port: PGPORT,
    user: PGUSER ?? userInfo().username,
  });
  return `postgresql:///${PGDATABASE}?${parameters.toString()}`;
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getClusterUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs a statement from outside the temporary databases. */
export async function queryCluster(sql: string): Promise<void> {
  await runWithClient(getClusterUrl(), client => client.query(sql));
}

/** Creates a database with a random name, which it returns. By default the database is empty. */
export async function createDatabase(templateName = 'template0'): Promise<string> {
  const databaseName = `tagbeam_test_${randomBytes(6).toString('hex')}`;
  await queryCluster(`CREATE DATABASE ${databaseName} TEMPLATE ${templateName} ENCODING 'UTF8'`);
  return databaseName;
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await queryCluster(`DROP DATABASE ${databaseName}`);
}

export async function createMigratedDatabase(): Promise<string> {
  const databaseName = await createDatabase();
  try {
    await runWithClient(getDatabaseUrl(databaseName), applyMigrations);
  } catch (error) {
    await dropDatabase(databaseName);
    throw error;
  }
  return databaseName;
}
