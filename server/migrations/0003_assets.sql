CREATE EXTENSION IF NOT EXISTS unaccent;

-- Normalises both the stored fields and the search term.
-- The ICU collation makes lower() independent of the cluster's locale. Final sigma is folded
-- because lower() chooses it by position, so a prefix would differ from the whole word.
CREATE FUNCTION normalise_search_text(value text) RETURNS text
IMMUTABLE STRICT PARALLEL SAFE
RETURN replace(
  btrim(lower(unaccent('unaccent', normalize(value, NFC)) COLLATE "und-x-icu"), E' \t\r\n\u00A0'),
  'ς',
  'σ'
);

CREATE FUNCTION are_valid_barcodes(barcodes text[]) RETURNS boolean
IMMUTABLE STRICT PARALLEL SAFE
RETURN cardinality(barcodes) <= 20
  AND coalesce(array_ndims(barcodes), 1) = 1
  AND NOT EXISTS (
    SELECT FROM unnest(barcodes) AS barcode
    WHERE barcode IS NULL OR char_length(barcode) NOT BETWEEN 1 AND 500
  );

-- Excludes infinity and the years that YYYY-MM-DD cannot express.
CREATE DOMAIN calendar_date AS date CHECK (VALUE BETWEEN '0001-01-01' AND '9999-12-31');

CREATE TABLE assets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  code text COLLATE "C" NOT NULL CHECK (char_length(code) BETWEEN 1 AND 100),
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 255),
  serial_number text CHECK (char_length(serial_number) BETWEEN 1 AND 255),
  brand text CHECK (char_length(brand) BETWEEN 1 AND 255),
  model text CHECK (char_length(model) BETWEEN 1 AND 255),
  category text NOT NULL CHECK (char_length(category) BETWEEN 1 AND 255),
  status text NOT NULL
    CHECK (status IN ('in_use', 'in_storage', 'under_repair', 'retired', 'lost')),
  condition text CHECK (condition IN ('new', 'good', 'fair', 'poor', 'broken')),
  location text COLLATE "C" CHECK (char_length(location) BETWEEN 1 AND 255),
  assigned_to text CHECK (char_length(assigned_to) BETWEEN 1 AND 255),
  department text CHECK (char_length(department) BETWEEN 1 AND 255),
  assigned_at calendar_date,
  purchase_date calendar_date,
  purchase_cost numeric(18, 4) CHECK (purchase_cost <> 'NaN'),
  currency text CHECK (currency ~ '^[A-Z]{3}$'),
  order_ref text CHECK (char_length(order_ref) BETWEEN 1 AND 255),
  supplier_name text CHECK (char_length(supplier_name) BETWEEN 1 AND 255),
  supplier_contact text CHECK (char_length(supplier_contact) BETWEEN 1 AND 255),
  warranty_end calendar_date,
  barcode_values text[] COLLATE "C" NOT NULL DEFAULT '{}'
    CHECK (are_valid_barcodes(barcode_values)),
  updated_at timestamptz NOT NULL DEFAULT now() CHECK (isfinite(updated_at)),

  -- In the "C" collation, all values with one prefix are one contiguous index range.
  code_lc text COLLATE "C" GENERATED ALWAYS AS (normalise_search_text(code)) STORED,
  name_lc text COLLATE "C" GENERATED ALWAYS AS (normalise_search_text(name)) STORED,
  serial_lc text COLLATE "C" GENERATED ALWAYS AS (normalise_search_text(serial_number)) STORED,
  brand_lc text COLLATE "C" GENERATED ALWAYS AS (normalise_search_text(brand)) STORED,
  model_lc text COLLATE "C" GENERATED ALWAYS AS (normalise_search_text(model)) STORED,

  UNIQUE (org_id, code)
);

-- Prefix search
CREATE INDEX assets_code_lc_idx ON assets (org_id, code_lc, code);
CREATE INDEX assets_name_lc_idx ON assets (org_id, name_lc, code);
CREATE INDEX assets_serial_lc_idx ON assets (org_id, serial_lc, code);
CREATE INDEX assets_brand_lc_idx ON assets (org_id, brand_lc, code);
CREATE INDEX assets_model_lc_idx ON assets (org_id, model_lc, code);

-- Scan lookup
CREATE INDEX assets_barcode_values_idx ON assets USING gin (barcode_values) WITH (fastupdate = off);

-- Lists
CREATE INDEX assets_updated_at_idx ON assets (org_id, updated_at DESC, code);
CREATE INDEX assets_status_idx ON assets (org_id, status, name_lc, code);
CREATE INDEX assets_location_idx ON assets (org_id, location, name_lc, code);
CREATE INDEX assets_warranty_end_idx ON assets (org_id, warranty_end, code)
  WHERE warranty_end IS NOT NULL AND status NOT IN ('retired', 'lost');

CREATE FUNCTION set_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.updated_at := now();
  RETURN NEW;
END
$$;

-- updated_at follows content changes, unless the writer sets a value of its own.
CREATE TRIGGER set_updated_at BEFORE UPDATE ON assets FOR EACH ROW
WHEN (
  NEW.updated_at = OLD.updated_at
  AND (
    NEW.code, NEW.name, NEW.serial_number, NEW.brand, NEW.model, NEW.category, NEW.status,
    NEW.condition, NEW.location, NEW.assigned_to, NEW.department, NEW.assigned_at,
    NEW.purchase_date, NEW.purchase_cost, NEW.currency, NEW.order_ref, NEW.supplier_name,
    NEW.supplier_contact, NEW.warranty_end, NEW.barcode_values
  ) IS DISTINCT FROM (
    OLD.code, OLD.name, OLD.serial_number, OLD.brand, OLD.model, OLD.category, OLD.status,
    OLD.condition, OLD.location, OLD.assigned_to, OLD.department, OLD.assigned_at,
    OLD.purchase_date, OLD.purchase_cost, OLD.currency, OLD.order_ref, OLD.supplier_name,
    OLD.supplier_contact, OLD.warranty_end, OLD.barcode_values
  )
)
EXECUTE FUNCTION set_updated_at();
