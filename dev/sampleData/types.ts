import type { Asset } from '../../src/types/api';

/** One row of the CSV file that `asset import` reads. */
export interface AssetRow {
  code: string;
  name: string;
  category: string;
  status: Asset['status'];
  serial_number?: string;
  brand?: string;
  model?: string;
  condition?: Asset['condition'];
  location?: string;
  assigned_to?: string;
  department?: string;
  assigned_at?: string;
  purchase_date?: string;
  purchase_cost?: string;
  currency?: string;
  order_ref?: string;
  supplier_name?: string;
  supplier_contact?: string;
  warranty_end?: string;
  /** Separated by `|`. */
  barcode_values?: string;
  updated_at?: string;
}

export interface Account {
  email: string;
  name: string;
  department?: string;
  isDisabled?: boolean;
}

export interface Organisation {
  slug: string;
  name: string;
  labelFooter?: string;
  accounts: Account[];
  assets: AssetRow[];
}
