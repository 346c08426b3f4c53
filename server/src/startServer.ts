import type { Logger } from 'pino';
import type { Config } from './config.js';
import { createApp } from './createApp.js';
import { assertReady } from './database/assertReady.js';
import { runWithClient } from './database/client.js';
import { openDatabase } from './database/database.js';
import { type RunningServer, startHttpServer } from './http/httpServer.js';
import { startMaintenance } from './maintenance.js';

export async function startServer(config: Config, logger: Logger): Promise<RunningServer> {
  const { databaseUrl, databasePoolSize, trustedProxies, appAssociation } = config;
  await runWithClient(databaseUrl, assertReady);

  const database = openDatabase(databaseUrl, databasePoolSize, logger);
  const app = createApp({ database, logger, trustedProxies, appAssociation });
  const httpServer = await startHttpServer(app, config);
  const stopMaintenance = startMaintenance(database, logger);

  return {
    url: httpServer.url,

    async stop() {
      await Promise.all([httpServer.stop(), stopMaintenance()]);
      await database.close();
    },
  };
}
