import { z } from 'zod';
import { ApiError } from '../../../http/ApiError.js';
import { dateSchema, textSchema } from '../../../http/schemas.js';

/** The sort keys of a page's last asset. They stay usable if that asset is changed or deleted. */
const cursorSchema = z.object({
  code: textSchema,
  name: textSchema,
  warrantyEnd: dateSchema.nullable(),
});

export type Cursor = z.infer<typeof cursorSchema>;

export function encodeCursor({ code, name, warrantyEnd }: Cursor): string {
  return Buffer.from(JSON.stringify({ code, name, warrantyEnd })).toString('base64url');
}

export function decodeCursor(encodedCursor: string): Cursor {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(encodedCursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_request', 'cursor: Expected the nextCursor of a previous page');
  }
}
