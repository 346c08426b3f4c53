import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client, escapeIdentifier, type QueryResult } from 'pg';

import { SetupError } from './SetupError';

const EXAMPLE_URL = 'postgresql://user:password@host:5432/postgres';

/** pg defaults to TCP, where Debian asks for a password; psql defaults to the Unix socket. */
function getDefaultHost(port: string): string {
  const hasSocket = (directory: string) => existsSync(`${directory}/.s.PGSQL.${port}`);
  return ['/var/run/postgresql', '/tmp'].find(hasSocket) ?? '127.0.0.1';
}

/** The connection from which databases are created. Nothing is written to its own database. */
function getMaintenanceUrl(): URL {
  const { env } = process;
  if (env.DATABASE_URL) {
    if (!URL.canParse(env.DATABASE_URL)) {
      throw new SetupError(`DATABASE_URL must be a URL such as ${EXAMPLE_URL}`);
    }
    return new URL(env.DATABASE_URL);
  }

  const port = env.PGPORT ?? '5432';
  const url = new URL(`postgresql:///${env.PGDATABASE ?? 'postgres'}`);
  url.searchParams.set('host', env.PGHOST ?? getDefaultHost(port));
  url.searchParams.set('port', port);
  url.searchParams.set('user', env.PGUSER ?? userInfo().username);
  return url;
}

async function runStatement(sql: string, values?: string[]): Promise<QueryResult> {
  const connectionString = getMaintenanceUrl().href;
  const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return await client.query(sql, values);
  } catch (error) {
    const reason = error instanceof Error && error.message ? error.message : 'no connection';
    throw new SetupError(
      `Cannot use PostgreSQL (${reason}). Start it, or set DATABASE_URL to ` +
        `${EXAMPLE_URL} for a role with CREATEDB and CREATEROLE.`,
    );
  } finally {
    await client.end();
  }
}

export function getDatabaseUrl(databaseName: string): string {
  const url = getMaintenanceUrl();
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function hasDatabase(databaseName: string): Promise<boolean> {
  const result = await runStatement('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  return result.rowCount === 1;
}

export async function createDatabase(databaseName: string): Promise<void> {
  const identifier = escapeIdentifier(databaseName);
  await runStatement(`CREATE DATABASE ${identifier} TEMPLATE template0 ENCODING 'UTF8'`);
}

export async function renameDatabase(oldName: string, newName: string): Promise<void> {
  await runStatement(
    `ALTER DATABASE ${escapeIdentifier(oldName)} RENAME TO ${escapeIdentifier(newName)}`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runStatement(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)}`);
}
