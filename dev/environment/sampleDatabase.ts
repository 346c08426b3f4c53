import { sampleOrganisations } from '../sampleData/organisations';
import { seedOrganisation } from '../sampleData/seedOrganisation';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  hasDatabase,
  renameDatabase,
} from './postgres';
import { migrateDatabase } from './serverCommands';

const DEV_DATABASE_NAME = 'tagbeam_dev';
const STAGING_DATABASE_NAME = 'tagbeam_dev_staging';

/** Fails if the database exists, so the test logins never reach one that holds real data. */
export async function createSampleDatabase(databaseName: string): Promise<void> {
  const databaseUrl = getDatabaseUrl(databaseName);

  await createDatabase(databaseName);
  await migrateDatabase(databaseUrl);
  for (const organisation of sampleOrganisations) {
    await seedOrganisation(databaseUrl, organisation);
  }
}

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
  await createSampleDatabase(STAGING_DATABASE_NAME);
  await renameDatabase(STAGING_DATABASE_NAME, DEV_DATABASE_NAME);
  return databaseUrl;
}
