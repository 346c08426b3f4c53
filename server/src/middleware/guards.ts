import type { NextFunction, Request, Response } from 'express';
import { ApiError } from '../http/ApiError.js';

const READ_METHODS = ['GET', 'HEAD'];

export function disableCaching(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

export function requireHttps(request: Request, _response: Response, next: NextFunction): void {
  if (!request.secure) {
    throw new ApiError(
      'invalid_request',
      'HTTPS is required. A proxy must be in TRUSTED_PROXIES and send X-Forwarded-Proto: https.',
    );
  }
  next();
}

export function rejectWrites(request: Request, _response: Response, next: NextFunction): void {
  if (!READ_METHODS.includes(request.method)) {
    throw new ApiError(
      'method_not_allowed',
      `The API is read-only: ${request.method} is refused.`,
      {
        Allow: READ_METHODS.join(', '),
      },
    );
  }
  next();
}

export function rejectUnknownPath(): never {
  throw new ApiError('not_found', 'No endpoint has this path.');
}
