import type { ResponseConfig } from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import { STATUS_BY_ERROR_CODE } from '../http/ApiError.js';
import { type ErrorCode, errorResponseSchema } from '../http/schemas.js';

export const TOKEN_ERROR_CODES: ErrorCode[] = ['invalid_token', 'account_disabled'];

const COMMON_ERROR_CODES: ErrorCode[] = [
  'invalid_request',
  'internal_error',
  'service_unavailable',
];

export function describeJson(description: string, schema: z.ZodType): ResponseConfig {
  return { description, content: { 'application/json': { schema } } };
}

/** The responses for `codes`, and for the errors that any operation can return. */
export function describeErrors(...codes: ErrorCode[]): Record<number, ResponseConfig> {
  return Object.fromEntries(
    [...codes, ...COMMON_ERROR_CODES].map(code => [
      STATUS_BY_ERROR_CODE[code],
      describeJson(code, errorResponseSchema),
    ]),
  );
}
