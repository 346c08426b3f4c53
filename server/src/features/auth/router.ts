import { json, Router } from 'express';
import { ApiError } from '../../http/ApiError.js';
import { parseInput } from '../../http/parseInput.js';
import { getBearerToken } from './authentication.js';
import { signInRequestSchema } from './schemas.js';
import type { AuthService } from './service.js';

export function createAuthRouter(authService: AuthService): Router {
  const router = Router();

  router.post('/sign-in', json({ limit: '8kb' }), async (request, response) => {
    const credentials = parseInput(signInRequestSchema, request.body);

    response.json(await authService.signIn(credentials, request.ip ?? 'unknown'));
  });

  router.post('/refresh', async (request, response) => {
    response.json(await authService.refreshToken(getBearerToken(request)));
  });

  router.post('/sign-out', async (request, response) => {
    await authService.signOut(getBearerToken(request));

    response.status(204).end();
  });

  router.all(['/sign-in', '/refresh', '/sign-out'], () => {
    throw new ApiError('method_not_allowed', 'This endpoint accepts only POST.', { Allow: 'POST' });
  });

  return router;
}
