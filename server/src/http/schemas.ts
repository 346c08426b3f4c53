import { z } from 'zod';

/** PostgreSQL rejects NUL, and UTF-8 cannot encode a lone surrogate. */
export function isStorableText(value: string): boolean {
  return value.isWellFormed() && !value.includes('\0');
}

export const textSchema = z
  .string()
  .refine(isStorableText, 'Invalid text: contains NUL or a lone surrogate');

export const dateSchema = z.iso
  .date()
  .refine(value => !value.startsWith('0000'), 'Invalid date: the first year is 0001');

const errorCodeSchema = z
  .enum([
    'invalid_request',
    'invalid_credentials',
    'invalid_token',
    'account_disabled',
    'not_found',
    'method_not_allowed',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ])
  .meta({ id: 'ErrorCode' });

export const errorResponseSchema = z
  .object({
    code: errorCodeSchema,
    message: z.string().describe('For developers and logs. Show users a message chosen by code.'),
    requestId: z.string(),
  })
  .meta({ id: 'ErrorResponse' });

export type ErrorCode = z.infer<typeof errorCodeSchema>;
