import { Router } from 'express';
import type { Database } from '../../database/database.js';
import { createProfileRepository } from './repository.js';

export function createProfileRouter(database: Database): Router {
  const profileRepository = createProfileRepository(database);

  return Router().get('/', async (_request, response) => {
    response.json(await profileRepository.getProfile(response.locals.userId));
  });
}
