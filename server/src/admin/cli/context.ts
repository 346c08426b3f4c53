import type { Readable, Writable } from 'node:stream';
import type pg from 'pg';
import { runWithClient } from '../../database/client.js';
import { readDatabaseUrl } from '../../database/databaseUrl.js';
import { assertMigrated } from '../../database/migrations.js';

/** Everything that a command takes from its process. */
export interface CliContext {
  env: NodeJS.ProcessEnv;
  /** Relative file paths are resolved against this directory. */
  workingDirectory: string;
  stdin: Readable;
  stdout: Writable;
  stderr: Writable;
}

/** Runs `callback` in one transaction on the database at DATABASE_URL. */
export function runInTransaction<Result>(
  context: CliContext,
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  return runWithClient(readDatabaseUrl(context.env), async client => {
    await assertMigrated(client);

    // After an error runWithClient closes the connection, which rolls the transaction back.
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  });
}
