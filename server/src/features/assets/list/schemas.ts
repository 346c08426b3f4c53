import { z } from 'zod';
import { ASSET_MAX_LENGTHS } from '../../../domain/fields.js';
import { dateSchema, textSchema } from '../../../http/schemas.js';
import { assetSchema, assetStatusSchema } from '../schemas.js';

export const listQuerySchema = z.object({
  status: assetStatusSchema.optional(),
  location: textSchema.min(1).max(ASSET_MAX_LENGTHS.location).optional().describe('Exact match.'),
  warrantyEndFrom: dateSchema.optional().describe('Inclusive.'),
  warrantyEndTo: dateSchema.optional().describe('Inclusive.'),
  cursor: z.string().optional().describe("The previous page's `nextCursor`."),
});

export const assetListResponseSchema = z
  .object({ items: z.array(assetSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'AssetListResponse' });

export type ListQuery = z.infer<typeof listQuerySchema>;
export type AssetListResponse = z.infer<typeof assetListResponseSchema>;
