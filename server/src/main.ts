import { destination, pino } from 'pino';
import { readConfig } from './config.js';
import { runMain } from './runMain.js';
import { startServer } from './startServer.js';

await runMain(async () => {
  const config = readConfig(process.env);
  const logger = pino({ level: config.logLevel }, destination({ sync: false }));

  const server = await startServer(config, logger);
  logger.info({ url: server.url }, 'Listening');

  // The listeners stay installed, because npm forwards a second copy of a terminal's signal.
  await new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));

  logger.info('Stopping');
  await server.stop();
});
