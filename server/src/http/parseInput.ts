import type { z } from 'zod';
import { formatIssues } from '../formatIssues.js';
import { ApiError } from './ApiError.js';

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new ApiError('invalid_request', formatIssues(result.error));
  }
  return result.data;
}
