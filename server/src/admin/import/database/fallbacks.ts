import type { AssetField } from '../../csvFormat/assetFields.js';

interface Fallback {
  field: AssetField;
  /** An expression over the relations of the query in createPlan. */
  sql: string;
  /** For the report. */
  description: string;
}

/** The values of fields that are still missing after the file and the stored asset are merged. */
export const FALLBACKS: Fallback[] = [
  {
    field: 'name',
    sql: 'coalesce(merged.model, staged.code)',
    description: 'the model or the code',
  },
  { field: 'category', sql: `'Uncategorised'`, description: '"Uncategorised"' },
  {
    field: 'status',
    sql: `CASE WHEN merged.assigned_to IS NULL THEN 'in_storage' ELSE 'in_use' END`,
    description: 'in_use if assigned, otherwise in_storage',
  },
  {
    field: 'currency',
    sql: 'CASE WHEN merged.purchase_cost IS NOT NULL THEN defaults.currency END',
    description: '--currency',
  },
];
