import { z } from 'zod';
import type { AssetStatus } from '../../domain/fields.js';
import { dateSchema } from '../../http/schemas.js';

const countSchema = z.int().nonnegative();

export const statsQuerySchema = z.object({
  today: dateSchema.optional().describe("The client's calendar date."),
});

export const statsSchema = z
  .object({
    total: countSchema,
    byStatus: z.object({
      in_use: countSchema,
      in_storage: countSchema,
      under_repair: countSchema,
      retired: countSchema,
      lost: countSchema,
    } satisfies Record<AssetStatus, unknown>),
    expiringWarrantyCount: countSchema
      .nullable()
      .describe(
        'Warranties that end 0 to 30 days after `today`, without retired and lost assets. ' +
          'Null when the request has no `today`.',
      ),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: 'Stats' });

export type Stats = z.infer<typeof statsSchema>;
