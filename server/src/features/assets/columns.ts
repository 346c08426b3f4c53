import { formatTimestampSql } from '../../database/sql.js';

/** Selects a row of the assets table as an Asset. */
export const ASSET_COLUMNS_SQL = `
  id AS "assetId",
  org_id AS "orgId",
  code,
  name,
  serial_number AS "serialNumber",
  brand,
  model,
  category,
  status,
  condition,
  location,
  CASE WHEN assigned_to IS NOT NULL
    THEN json_build_object('name', assigned_to, 'department', department)
  END AS "assignedTo",
  assigned_at AS "assignedAt",
  purchase_date AS "purchaseDate",
  trim_scale(purchase_cost)::text AS "purchaseCost",
  currency,
  order_ref AS "orderRef",
  supplier_name AS "supplierName",
  supplier_contact AS "supplierContact",
  warranty_end AS "warrantyEnd",
  barcode_values AS "barcodeValues",
  ${formatTimestampSql('updated_at')} AS "updatedAt"`;

/** Alphabetical order. No index has it, so apply it only to rows that a LIMIT has bounded. */
export const NAME_ORDER_SQL = 'name COLLATE "und-x-icu", code';
