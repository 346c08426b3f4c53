import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  hasDatabase,
  renameDatabase,
} from './postgres';
import { seedSampleData } from './seed';
import { migrateDatabase } from './serverCommands';

const DEV_DATABASE_NAME = 'tagbeam_dev';
const STAGING_DATABASE_NAME = 'tagbeam_dev_staging';

/** Creates the dev database on the first run and migrates it on later ones. Returns its URL. */
export async function prepareDevDatabase(): Promise<string> {
  const databaseUrl = getDatabaseUrl(DEV_DATABASE_NAME);
  if (await hasDatabase(DEV_DATABASE_NAME)) {
    await migrateDatabase(databaseUrl);
    return databaseUrl;
  }

  // The rename comes last, so that an interrupted run leaves no half-filled dev database.
  console.log(`Creating the database ${DEV_DATABASE_NAME} with sample data...`);
  await dropDatabase(STAGING_DATABASE_NAME);
  await createDatabase(STAGING_DATABASE_NAME);
  await migrateDatabase(getDatabaseUrl(STAGING_DATABASE_NAME));
  await seedSampleData(getDatabaseUrl(STAGING_DATABASE_NAME));
  await renameDatabase(STAGING_DATABASE_NAME, DEV_DATABASE_NAME);
  return databaseUrl;
}
