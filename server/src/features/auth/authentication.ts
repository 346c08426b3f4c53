import type { Request, RequestHandler } from 'express';
import { ApiError } from '../../http/ApiError.js';
import type { AuthService } from './service.js';

declare module 'express-serve-static-core' {
  interface Locals {
    userId: string;
    orgId: string;
  }
}

export function getBearerToken(request: Request): string {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) {
    throw new ApiError('invalid_token', 'The Authorization header must be "Bearer <token>".');
  }
  return token;
}

/** Refuses a request without a valid token, and puts the token's owner in `response.locals`. */
export function createAuthentication(authService: AuthService): RequestHandler {
  return async (request, response, next) => {
    const { userId, orgId } = await authService.authenticateToken(getBearerToken(request));

    response.locals.userId = userId;
    response.locals.orgId = orgId;
    next();
  };
}
