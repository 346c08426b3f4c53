import { applyMigrations } from './database/applyMigrations.js';
import { runWithClient } from './database/client.js';
import { readDatabaseUrl } from './database/databaseUrl.js';
import { runMain } from './runMain.js';

await runMain(async () => {
  const appliedNames = await runWithClient(readDatabaseUrl(process.env), applyMigrations);

  for (const name of appliedNames) {
    console.log(`Applied ${name}`);
  }
  console.log('The database is up to date.');
});
