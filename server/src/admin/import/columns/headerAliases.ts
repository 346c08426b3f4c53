import { ASSET_FIELDS, type AssetField } from '../../csvFormat/assetFields.js';
import { createAliasLookup, listAliases, type Alias } from '../aliases.js';

export type HeaderAlias = Alias<AssetField | 'ignore'>;
export type FieldLookup = (header: string) => HeaderAlias['target'] | undefined;

/**
 * The headers of Snipe-IT, Shelf, Homebox ("HB.") and common spreadsheets. When a file has several
 * headers of one field, the one listed first wins. A bare "ID" is a database key, not a code.
 */
export const HEADER_ALIASES = listAliases(ASSET_FIELDS, {
  code: [
    'Asset Code',
    'Asset Tag',
    'Asset ID',
    'Asset Number',
    'Inventory Number',
    'Tag Number',
    'Tag',
    'HB.asset_id',
  ],
  name: ['Asset Name', 'Item Name', 'Item', 'HB.name'],
  serial_number: ['Serial', 'S/N', 'HB.serial_number'],
  brand: ['Manufacturer', 'Make', 'HB.manufacturer'],
  model: ['Model Name', 'Asset Model', 'Model Number', 'HB.model_number'],
  category: ['Asset Category', 'Asset Type'],
  status: ['Asset Status'],
  condition: ['Asset Condition'],
  location: ['Room', 'HB.location'],
  assigned_to: [
    'Assignee',
    'Checked Out To',
    'Checked Out',
    'Custody',
    'Custodian',
    'Full Name',
    'Checked Out To: Username',
  ],
  department: ['Dept'],
  assigned_at: ['Assigned Date', 'Date Assigned', 'Checkout Date'],
  purchase_date: [
    'Purchased',
    'Date Purchased',
    'Date of Purchase',
    'HB.purchase_date',
    'HB.purchase_time',
  ],
  purchase_cost: ['Purchase Price', 'Cost', 'Price', 'Value', 'HB.purchase_price'],
  currency: ['Currency Code'],
  order_ref: ['Order Reference', 'Order Number', 'PO Number', 'Purchase Order'],
  supplier_name: ['Supplier', 'Vendor', 'HB.purchase_from'],
  supplier_contact: ['Vendor Contact'],
  warranty_end: ['Warranty End Date', 'Warranty Expires', 'Warranty Expiry', 'HB.warranty_expires'],
  barcode_values: [
    'Barcode',
    'URL',
    'QR URL',
    'External QR',
    'Code128',
    'Code39',
    'DataMatrix',
    'EAN-13',
    'HB.url',
  ],
  updated_at: [],
});

/** `overrides` come from --map. */
export function createFieldLookup(overrides: HeaderAlias[]): FieldLookup {
  return createAliasLookup([...HEADER_ALIASES, ...overrides]);
}
