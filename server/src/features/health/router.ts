import { Router } from 'express';
import type { Database } from '../../database/database.js';
import type { HealthResponse } from './schemas.js';

export function createHealthRouter(database: Database): Router {
  return Router().get('/', async (_request, response) => {
    await database.query({ text: 'SELECT 1' });

    response.json({ service: 'tagbeam', status: 'ok' } satisfies HealthResponse);
  });
}
