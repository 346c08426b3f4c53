/** The columns whose change makes an asset "updated". */
export const CONTENT_FIELDS = [
  'name',
  'serial_number',
  'brand',
  'model',
  'category',
  'status',
  'condition',
  'location',
  'assigned_to',
  'department',
  'assigned_at',
  'purchase_date',
  'purchase_cost',
  'currency',
  'order_ref',
  'supplier_name',
  'supplier_contact',
  'warranty_end',
  'barcode_values',
] as const;

/** Tagbeam's own CSV columns, in export order. Each is also a column of the assets table. */
export const ASSET_FIELDS = ['code', ...CONTENT_FIELDS, 'updated_at'] as const;
export type AssetField = (typeof ASSET_FIELDS)[number];
