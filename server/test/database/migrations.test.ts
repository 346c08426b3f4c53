import { afterEach, beforeEach, expect, it } from 'vitest';
import { applyMigrations } from '../../src/database/applyMigrations.js';
import { runWithClient } from '../../src/database/client.js';
import { assertMigrated } from '../../src/database/migrations.js';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../support/postgres.js';

let databaseName;
let databaseUrl;

beforeEach(async () => {
  databaseName = await createDatabase();
  databaseUrl = getDatabaseUrl(databaseName);
});

afterEach(() => dropDatabase(databaseName));

it('names the first missing migration of an empty database', async () => {
  await expect(runWithClient(databaseUrl, assertMigrated)).rejects.toThrow(
    'The database lacks migration 0001_accounts. Run "npm run migrate" first.',
  );
});

it('applies each migration once when two runs overlap', async () => {
  const appliedNamesByRun = await Promise.all([
    runWithClient(databaseUrl, applyMigrations),
    runWithClient(databaseUrl, applyMigrations),
  ]);

  expect(appliedNamesByRun).toContainEqual([]);
  await expect(runWithClient(databaseUrl, assertMigrated)).resolves.toBeUndefined();
});

it('applies no migration when a later one fails', async () => {
  await runWithClient(databaseUrl, client => client.query('CREATE TABLE assets ()'));

  await expect(runWithClient(databaseUrl, applyMigrations)).rejects.toThrow(
    'No migration was applied: relation "assets" already exists',
  );
  await expect(runWithClient(databaseUrl, assertMigrated)).rejects.toThrow('0001_accounts');
});

it('refuses to migrate as a role that cannot create tables', async () => {
  const migration = runWithClient(databaseUrl, async client => {
    await client.query('SET ROLE tagbeam_api');
    await applyMigrations(client);
  });

  await expect(migration).rejects.toThrow("Migrate as the database's owner.");
});
