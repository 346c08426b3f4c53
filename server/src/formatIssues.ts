import type { z } from 'zod';

/** One line that names each invalid value, as in "limit: Too big: expected number to be <=50". */
export function formatIssues(error: z.ZodError): string {
  return error.issues
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}
