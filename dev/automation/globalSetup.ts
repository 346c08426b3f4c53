import { randomBytes } from 'node:crypto';

import { dropDatabase, getDatabaseUrl } from '../environment/postgres';
import { createSampleDatabase } from '../environment/sampleDatabase';
import { assertServerInstalled } from '../environment/serverCommands';
import { startApiServer, startPreviewServer } from './servers';

/** Gives the run its own sample database, API and built preview. Returns their teardown. */
export default async function setUpServers(): Promise<() => Promise<void>> {
  assertServerInstalled();

  const databaseName = `tagbeam_e2e_${randomBytes(6).toString('hex')}`;
  const cleanupSteps = [() => dropDatabase(databaseName)];

  async function runCleanupSteps(): Promise<void> {
    for (const cleanupStep of cleanupSteps.toReversed()) {
      await cleanupStep();
    }
  }

  try {
    await createSampleDatabase(databaseName);
    const apiServer = await startApiServer(getDatabaseUrl(databaseName));
    cleanupSteps.push(apiServer.stop);
    const previewServer = await startPreviewServer(apiServer.url);
    cleanupSteps.push(previewServer.stop);

    // Worker processes inherit the environment.
    process.env.E2E_DATABASE_URL = getDatabaseUrl(databaseName);
    process.env.E2E_API_URL = apiServer.url;
    process.env.E2E_PREVIEW_URL = previewServer.url;
  } catch (error) {
    await runCleanupSteps();
    throw error;
  }
  return runCleanupSteps;
}
