// The CHECK constraints in migrations/ enforce these values. Lengths are in Unicode code points.

export const ASSET_STATUSES = ['in_use', 'in_storage', 'under_repair', 'retired', 'lost'] as const;
export type AssetStatus = (typeof ASSET_STATUSES)[number];

export const ASSET_CONDITIONS = ['new', 'good', 'fair', 'poor', 'broken'] as const;
export type AssetCondition = (typeof ASSET_CONDITIONS)[number];

export const USER_ROLES = ['staff', 'admin'] as const;
export type UserRole = (typeof USER_ROLES)[number];

/** Keyed by column of the assets table. */
export const ASSET_MAX_LENGTHS = {
  code: 100,
  name: 255,
  serial_number: 255,
  brand: 255,
  model: 255,
  category: 255,
  location: 255,
  assigned_to: 255,
  department: 255,
  order_ref: 255,
  supplier_name: 255,
  supplier_contact: 255,
} as const;

export const MAX_BARCODE_COUNT = 20;
export const MAX_BARCODE_LENGTH = 500;

export const MAX_COST_INTEGER_DIGITS = 14;
export const MAX_COST_FRACTION_DIGITS = 4;

/** Keyed by column of the organisations table. */
export const ORGANISATION_MAX_LENGTHS = { slug: 50, name: 200, label_footer: 100 } as const;

/** Keyed by column of the users table. */
export const USER_MAX_LENGTHS = { email: 254, display_name: 200, department: 200 } as const;

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
