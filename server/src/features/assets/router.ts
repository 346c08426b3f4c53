import { Router } from 'express';
import type { Database } from '../../database/database.js';
import { ApiError } from '../../http/ApiError.js';
import { parseInput } from '../../http/parseInput.js';
import { createListRepository } from './list/repository.js';
import { listQuerySchema } from './list/schemas.js';
import { createLookupRepository } from './lookup/repository.js';
import { lookupQuerySchema } from './lookup/schemas.js';
import { createAssetRepository } from './repository.js';
import { assetParamsSchema, type RecentAssetsResponse, recentQuerySchema } from './schemas.js';
import { createSearchRepository } from './search/repository.js';
import { searchQuerySchema } from './search/schemas.js';

export function createAssetsRouter(database: Database): Router {
  const assetRepository = createAssetRepository(database);
  const searchRepository = createSearchRepository(database);
  const lookupRepository = createLookupRepository(database);
  const listRepository = createListRepository(database);
  const router = Router();

  router.get('/', async ({ query }, response) => {
    const { orgId } = response.locals;

    if ('recent' in query) {
      const { recent } = parseInput(recentQuerySchema, query);
      const items = await assetRepository.listRecentAssets(orgId, recent);
      response.json({ items } satisfies RecentAssetsResponse);
      return;
    }

    response.json(await searchRepository.searchAssets(orgId, parseInput(searchQuerySchema, query)));
  });

  router.get('/lookup', async ({ query }, response) => {
    const { value } = parseInput(lookupQuerySchema, query);

    response.json(await lookupRepository.lookUpAssets(response.locals.orgId, value));
  });

  router.get('/list', async ({ query }, response) => {
    const listQuery = parseInput(listQuerySchema, query);

    response.json(await listRepository.listAssets(response.locals.orgId, listQuery));
  });

  router.get('/:id', async (request, response) => {
    const { data: params } = assetParamsSchema.safeParse(request.params);

    const asset = params && (await assetRepository.findAsset(response.locals.orgId, params.id));
    if (!asset) {
      throw new ApiError('not_found', 'The organisation has no asset with this id.');
    }
    response.json(asset);
  });

  return router;
}
