import { randomBytes } from 'node:crypto';

import { createDatabase, dropDatabase, getDatabaseUrl } from '../environment/postgres';
import { assertServerInstalled, migrateDatabase } from '../environment/serverCommands';
import { startApiServer, startPreviewServer } from './servers';

/** A temporary database, with the API and a production build of the preview on free ports. */
export interface Stack {
  databaseUrl: string;
  apiUrl: string;
  previewUrl: string;
  stop: () => Promise<void>;
}

export async function startStack(loadData: (databaseUrl: string) => Promise<void>): Promise<Stack> {
  assertServerInstalled();

  const databaseName = `tagbeam_e2e_${randomBytes(6).toString('hex')}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  await createDatabase(databaseName);

  const cleanupSteps = [() => dropDatabase(databaseName)];
  async function stopStack(): Promise<void> {
    for (const cleanupStep of cleanupSteps.toReversed()) {
      await cleanupStep();
    }
  }

  try {
    await migrateDatabase(databaseUrl);
    await loadData(databaseUrl);

    const apiServer = await startApiServer(databaseUrl);
    cleanupSteps.push(apiServer.stop);
    const previewServer = await startPreviewServer(apiServer.url);
    cleanupSteps.push(previewServer.stop);

    return { databaseUrl, apiUrl: apiServer.url, previewUrl: previewServer.url, stop: stopStack };
  } catch (error) {
    await stopStack();
    throw error;
  }
}
