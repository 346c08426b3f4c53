import type pg from 'pg';
import { runWithClient } from '../../database/client.js';
import { readDatabaseUrl } from '../../database/databaseUrl.js';
import { assertMigrated } from '../../database/migrations.js';
import { CommandError } from './CommandError.js';
import type { CliContext } from './context.js';

type TransactionBody<Result> = (client: pg.Client) => Promise<Result>;

/** Runs `body` in one transaction on the database at DATABASE_URL. */
export function runInTransaction<Result>(
  context: CliContext,
  body: TransactionBody<Result>,
): Promise<Result> {
  return runWithClient(readDatabaseUrl(context.env), async client => {
    await assertMigrated(client);
    return Promise.race([runAndCommit(client, body), rejectOnConnectionLoss(client)]);
  });
}

/** After an error runWithClient closes the connection, which rolls the transaction back. */
async function runAndCommit<Result>(
  client: pg.Client,
  body: TransactionBody<Result>,
): Promise<Result> {
  await client.query('BEGIN');
  const result = await body(client);
  await client.query('COMMIT');
  return result;
}

function rejectOnConnectionLoss(client: pg.Client): Promise<never> {
  return new Promise((_resolve, reject) => {
    client.once('error', (error: Error) => {
      reject(
        new CommandError(
          `Lost the connection to PostgreSQL (${error.message}). Run the command again.`,
        ),
      );
    });
  });
}
