import pg from 'pg';
import { ConfigurationError } from '../ConfigurationError.js';
import { getErrorMessage } from '../getErrorMessage.js';
import { createTypeParsers } from './typeParsers.js';

async function connectClient(databaseUrl: string): Promise<pg.Client> {
  try {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: 10_000,
      types: createTypeParsers(),
    });
    // A lost connection also rejects the current or next query, which is where callers see it.
    client.on('error', () => undefined);
    await client.connect();
    return client;
  } catch (error) {
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL (${getErrorMessage(error)}). ` +
        'Start it, or set DATABASE_URL to postgresql://user:password@host:5432/database',
      { cause: error },
    );
  }
}

/** Runs `callback` on one connection that has all of the login's privileges and no timeouts. */
export async function runWithClient<Result>(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = await connectClient(databaseUrl);
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}
