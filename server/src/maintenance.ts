import type { Logger } from 'pino';
import type { Database } from './database/database.js';
import { createSessionRepository } from './features/auth/sessionRepository.js';
import { createSignInLimiter } from './features/auth/signInLimiter.js';
import { createStatsRepository } from './features/stats/repository.js';

const MAINTENANCE_INTERVAL_MS = 60_000;

async function runMaintenance(database: Database, logger: Logger): Promise<void> {
  try {
    await createSessionRepository(database).deleteExpiredSessions();
    await createSignInLimiter(database).deleteExpiredAttempts();
    await createStatsRepository(database).compactCounts();
  } catch (error) {
    logger.error({ err: error }, 'Maintenance failed');
  }
}

/** Runs maintenance now and every minute. Returns a function that stops it. */
export function startMaintenance(database: Database, logger: Logger): () => Promise<void> {
  let latestRun = runMaintenance(database, logger);

  const interval = setInterval(() => {
    latestRun = runMaintenance(database, logger);
  }, MAINTENANCE_INTERVAL_MS);

  return () => {
    clearInterval(interval);
    return latestRun;
  };
}
