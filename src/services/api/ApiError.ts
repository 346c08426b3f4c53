export type ApiErrorKind =
  | 'offline'
  | 'timeout'
  | 'cancelled'
  | 'unreachable'
  | 'invalid_request'
  | 'unauthorized'
  | 'account_disabled'
  | 'not_found'
  | 'rate_limited'
  | 'server_error'
  | 'invalid_response';

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly kind: ApiErrorKind,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export function isApiError(error: unknown, kind: ApiErrorKind): boolean {
  return error instanceof ApiError && error.kind === kind;
}
