import { Router } from 'express';
import type { Database } from '../../database/database.js';
import { parseInput } from '../../http/parseInput.js';
import { createStatsRepository } from './repository.js';
import { statsQuerySchema } from './schemas.js';

export function createStatsRouter(database: Database): Router {
  const statsRepository = createStatsRepository(database);

  return Router().get('/', async (request, response) => {
    const { today } = parseInput(statsQuerySchema, request.query);

    response.json(await statsRepository.getStats(response.locals.orgId, today));
  });
}
