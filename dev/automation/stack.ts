import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDatabase, dropDatabase, getDatabaseUrl } from '../environment/postgres';
import { assertServerInstalled, migrateDatabase } from '../environment/serverCommands';
import { buildPreview, startApiServer, startPreviewServer } from './servers';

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

    const buildDirectory = await mkdtemp(path.join(tmpdir(), 'tagbeam-preview-'));
    cleanupSteps.push(() => rm(buildDirectory, { recursive: true }));
    await buildPreview(buildDirectory);

    const apiServer = await startApiServer(databaseUrl);
    cleanupSteps.push(apiServer.stop);

    const previewServer = await startPreviewServer(buildDirectory, apiServer.url);
    cleanupSteps.push(previewServer.stop);

    return { databaseUrl, apiUrl: apiServer.url, previewUrl: previewServer.url, stop: stopStack };
  } catch (error) {
    await stopStack();
    throw error;
  }
}
