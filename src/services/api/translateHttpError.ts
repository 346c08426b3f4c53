import { type AxiosResponse, isAxiosError, isCancel } from 'axios';

import type { ErrorResponse } from '../../types/api';
import { ApiError, type ApiErrorKind } from './ApiError';

/** A proxy in front of the server answers with its own body. */
type ErrorBody = Partial<ErrorResponse> | null;

const KINDS_BY_STATUS: Record<number, ApiErrorKind> = {
  400: 'invalid_request',
  401: 'unauthorized',
  404: 'not_found',
  429: 'rate_limited',
};

/** Converts an axios error to an `ApiError`, and returns any other error unchanged. */
export function translateHttpError(error: unknown): unknown {
  if (isCancel(error)) {
    return new ApiError('cancelled', 'The request was aborted');
  }
  if (!isAxiosError<ErrorBody>(error)) {
    return error;
  }

  const { config, response } = error;
  if (response === undefined) {
    return new ApiError('unreachable', `${config?.url} received no response: ${error.message}`);
  }

  return new ApiError(
    getErrorKind(response),
    `${config?.url} returned ${response.status}: ${JSON.stringify(response.data)}`,
    Number(response.headers['retry-after']) || undefined,
  );
}

function getErrorKind({ status, data }: AxiosResponse<ErrorBody>): ApiErrorKind {
  if (status === 403 && data?.code === 'account_disabled') {
    return 'account_disabled';
  }
  return KINDS_BY_STATUS[status] ?? 'server_error';
}
