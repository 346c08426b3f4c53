import type { NextFunction, Request, Response } from 'express';
import { DatabaseUnavailableError } from '../database/database.js';
import { ApiError, STATUS_BY_ERROR_CODE } from '../http/ApiError.js';

/** Express and its body parser give their errors a 4xx `status` when the request is malformed. */
function isMalformedRequestError(error: unknown): error is Error {
  return error instanceof Error && 'status' in error && Number(error.status) < 500;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof DatabaseUnavailableError) {
    return new ApiError('service_unavailable', 'The database is unavailable.');
  }
  if (isMalformedRequestError(error)) {
    return new ApiError('invalid_request', error.message);
  }
  return new ApiError('internal_error', 'The request failed. The log has its requestId.');
}

export function handleError(
  error: unknown,
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) {
    next(error);
    return;
  }

  const { code, message, headers } = toApiError(error);
  const status = STATUS_BY_ERROR_CODE[code];

  // The request logger writes `err`. Client errors stay out: a JSON parse error quotes the body.
  if (status >= 500 && error instanceof Error) {
    response.err = error;
  }
  if (status === 401) {
    response.set('WWW-Authenticate', 'Bearer');
  }

  response.status(status).set(headers).json({ code, message, requestId: request.id });
}
