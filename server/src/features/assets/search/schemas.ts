import { z } from 'zod';
import { ASSET_MAX_LENGTHS } from '../../../domain/fields.js';
import { textSchema } from '../../../http/schemas.js';
import { assetSchema, itemCountSchema, MAX_ITEM_COUNT } from '../schemas.js';

export const MATCHED_FIELDS = ['code', 'name', 'serial', 'brand', 'model'] as const;

// A shorter term has no trigram, so no index could serve it.
export const MIN_SUBSTRING_LENGTH = 3;

const matchedFieldSchema = z.enum(MATCHED_FIELDS).meta({ id: 'MatchedField' });

export const searchFieldSchema = z.enum(['all', ...MATCHED_FIELDS]).meta({ id: 'SearchField' });

export const searchQuerySchema = z
  .object({
    q: textSchema
      .trim()
      .min(1)
      .max(ASSET_MAX_LENGTHS.name)
      .describe('The search term. Letter case and accents are ignored.'),
    field: searchFieldSchema.default('all'),
    match: z
      .enum(['prefix', 'contains'])
      .default('prefix')
      .describe('`contains` needs 3 characters or more, and its results include prefix matches.'),
    limit: itemCountSchema.default(MAX_ITEM_COUNT),
  })
  .refine(({ q, match }) => match === 'prefix' || q.length >= MIN_SUBSTRING_LENGTH, {
    path: ['q'],
    error: `Too small: match=contains needs ${MIN_SUBSTRING_LENGTH} characters or more`,
  });

const searchItemSchema = z
  .object({ ...assetSchema.shape, matchedFields: z.array(matchedFieldSchema) })
  .meta({ id: 'SearchItem' });

export const searchResponseSchema = z
  .object({ items: z.array(searchItemSchema), hasMore: z.boolean() })
  .meta({ id: 'SearchResponse' });

export type MatchedField = z.infer<typeof matchedFieldSchema>;
export type SearchQuery = z.infer<typeof searchQuerySchema>;
export type SearchItem = z.infer<typeof searchItemSchema>;
export type SearchResponse = z.infer<typeof searchResponseSchema>;
