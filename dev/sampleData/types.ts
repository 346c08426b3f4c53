import type { Asset } from '../../src/types/api';

/** One row of the CSV file that `asset import` reads. */
export interface AssetRow {
  code: string;
  name: string;
  category: string;
  status: Asset['status'];
  serial_number?: string | null;
  brand?: string | null;
  model?: string | null;
  condition?: Asset['condition'];
  location?: string | null;
  assigned_to?: string | null;
  department?: string | null;
  assigned_at?: string | null;
  purchase_date?: string | null;
  purchase_cost?: string | null;
  currency?: string | null;
  order_ref?: string | null;
  supplier_name?: string | null;
  supplier_contact?: string | null;
  warranty_end?: string | null;
  /** Separated by `|`. */
  barcode_values?: string | null;
  updated_at?: string | null;
}

export interface Account {
  email: string;
  name: string;
  department?: string | null;
  isDisabled?: boolean;
}

export interface Organisation {
  slug: string;
  name: string;
  labelFooter?: string | null;
  accounts: Account[];
  assets: AssetRow[];
}
