import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import type { Database } from './database/database.js';
import {
  type AppAssociation,
  createAppAssociationRouter,
} from './features/appAssociation/router.js';
import { createAssetsRouter } from './features/assets/router.js';
import { createAuthentication } from './features/auth/authentication.js';
import { createAuthRouter } from './features/auth/router.js';
import { createAuthService } from './features/auth/service.js';
import { createHealthRouter } from './features/health/router.js';
import { createProfileRouter } from './features/profile/router.js';
import { createStatsRouter } from './features/stats/router.js';
import { handleError } from './middleware/errorHandler.js';
import {
  disableCaching,
  rejectUnknownPath,
  rejectWrites,
  requireHttps,
} from './middleware/guards.js';
import { createRequestLogger } from './middleware/requestLogger.js';

interface AppOptions {
  database: Database;
  logger: Logger;
  trustedProxies: string[];
  appAssociation: AppAssociation;
}

export function createApp({
  database,
  logger,
  trustedProxies,
  appAssociation,
}: AppOptions): Express {
  const authService = createAuthService(database);

  const app = express();
  app.set('trust proxy', trustedProxies);
  app.disable('etag');
  app.disable('x-powered-by');

  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use(disableCaching);

  // Before requireHttps, because load balancers probe a backend directly.
  app.use('/health', createHealthRouter(database));
  if (trustedProxies.length > 0) {
    app.use(requireHttps);
  }

  app.use('/auth', createAuthRouter(authService));
  app.use(rejectWrites);
  app.use('/.well-known', createAppAssociationRouter(appAssociation), rejectUnknownPath);

  app.use(createAuthentication(authService));
  app.use('/me', createProfileRouter(database));
  app.use('/stats', createStatsRouter(database));
  app.use('/assets', createAssetsRouter(database));

  app.use(rejectUnknownPath);
  app.use(handleError);

  return app;
}
