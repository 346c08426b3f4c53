import { z } from 'zod';
import { ASSET_CONDITIONS, ASSET_STATUSES } from '../../domain/fields.js';

/** The most assets in any one response. */
export const MAX_ITEM_COUNT = 50;

export const itemCountSchema = z.coerce.number().int().min(1).max(MAX_ITEM_COUNT);

export const assetStatusSchema = z.enum(ASSET_STATUSES).meta({ id: 'AssetStatus' });

const assetConditionSchema = z.enum(ASSET_CONDITIONS).meta({ id: 'AssetCondition' });

export const assetSchema = z
  .object({
    assetId: z.guid(),
    orgId: z.guid(),
    code: z.string(),
    name: z.string(),
    serialNumber: z.string().nullable(),
    brand: z.string().nullable(),
    model: z.string().nullable(),
    category: z.string(),
    status: assetStatusSchema,
    condition: z.union([assetConditionSchema, z.null()]),
    location: z.string().nullable(),
    assignedTo: z.object({ name: z.string(), department: z.string().nullable() }).nullable(),
    assignedAt: z.iso.date().nullable(),
    purchaseDate: z.iso.date().nullable(),
    purchaseCost: z.string().nullable().describe('A decimal number, such as "1249.5".'),
    currency: z.string().length(3).nullable(),
    orderRef: z.string().nullable(),
    supplierName: z.string().nullable(),
    supplierContact: z.string().nullable(),
    warrantyEnd: z.iso.date().nullable(),
    barcodeValues: z.array(z.string()),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: 'Asset' });

export const assetParamsSchema = z.object({ id: z.guid() });

export const recentQuerySchema = z.object({
  recent: itemCountSchema.describe('How many of the most recently updated assets to return.'),
});

export const recentAssetsResponseSchema = z
  .object({ items: z.array(assetSchema) })
  .meta({ id: 'RecentAssetsResponse' });

export type Asset = z.infer<typeof assetSchema>;
export type RecentAssetsResponse = z.infer<typeof recentAssetsResponseSchema>;
