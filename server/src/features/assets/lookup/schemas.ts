import { z } from 'zod';
import { assetSchema } from '../schemas.js';

// The capacity of the largest QR code.
const MAX_VALUE_LENGTH = 7089;

export const lookupQuerySchema = z.object({
  value: z.string().min(1).max(MAX_VALUE_LENGTH).describe('The decoded text, as scanned.'),
});

export const lookupResponseSchema = z
  .object({
    items: z.array(assetSchema).describe('Exact matches.'),
    suggestions: z.array(assetSchema).describe('Inexact matches, only when `items` is empty.'),
  })
  .meta({ id: 'LookupResponse' });

export type LookupResponse = z.infer<typeof lookupResponseSchema>;
