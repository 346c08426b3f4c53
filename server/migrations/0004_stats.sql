-- A count is the sum of its deltas. Triggers only append deltas, so concurrent writers never wait
-- for each other here, and the counts stay right when a back office writes assets with SQL.
CREATE TABLE status_count_deltas (
  org_id uuid NOT NULL,
  status text NOT NULL,
  delta integer NOT NULL,
  changed_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX status_count_deltas_org_id_idx ON status_count_deltas (org_id);

-- Counted per day, so a 30-day window is 31 rows for any number of assets.
CREATE TABLE warranty_count_deltas (
  org_id uuid NOT NULL,
  warranty_end date NOT NULL,
  delta integer NOT NULL
);

CREATE INDEX warranty_count_deltas_org_id_idx ON warranty_count_deltas (org_id, warranty_end);

-- SECURITY DEFINER lets a back office write assets with no privilege on the delta tables.
CREATE FUNCTION append_count_deltas() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  delta_per_row constant integer := TG_ARGV[0];
BEGIN
  INSERT INTO status_count_deltas (org_id, status, delta)
  SELECT org_id, status, count(*) * delta_per_row
  FROM changed_assets
  GROUP BY org_id, status;

  INSERT INTO warranty_count_deltas (org_id, warranty_end, delta)
  SELECT org_id, warranty_end, count(*) * delta_per_row
  FROM changed_assets
  WHERE warranty_end IS NOT NULL AND status NOT IN ('retired', 'lost')
  GROUP BY org_id, warranty_end;

  RETURN NULL;
END
$$;

CREATE TRIGGER add_inserted_assets AFTER INSERT ON assets
REFERENCING NEW TABLE AS changed_assets EXECUTE FUNCTION append_count_deltas('1');

CREATE TRIGGER add_updated_assets AFTER UPDATE ON assets
REFERENCING NEW TABLE AS changed_assets EXECUTE FUNCTION append_count_deltas('1');

CREATE TRIGGER subtract_updated_assets AFTER UPDATE ON assets
REFERENCING OLD TABLE AS changed_assets EXECUTE FUNCTION append_count_deltas('-1');

CREATE TRIGGER subtract_deleted_assets AFTER DELETE ON assets
REFERENCING OLD TABLE AS changed_assets EXECUTE FUNCTION append_count_deltas('-1');

CREATE FUNCTION truncate_count_deltas() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  TRUNCATE status_count_deltas, warranty_count_deltas;
  RETURN NULL;
END
$$;

CREATE TRIGGER truncate_count_deltas AFTER TRUNCATE ON assets
EXECUTE FUNCTION truncate_count_deltas();

-- Replaces the deltas of each count with their sum. Every server process calls it periodically.
CREATE FUNCTION compact_count_deltas() RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  -- Two compactions could lock the same rows in different orders.
  IF NOT pg_try_advisory_xact_lock(hashtext('compact_count_deltas')) THEN
    RETURN;
  END IF;

  WITH deleted AS (
    DELETE FROM status_count_deltas
    WHERE (org_id, status) IN (
      SELECT org_id, status FROM status_count_deltas
      GROUP BY org_id, status HAVING count(*) > 1
    )
    RETURNING *
  )
  INSERT INTO status_count_deltas (org_id, status, delta, changed_at)
  SELECT org_id, status, sum(delta), max(changed_at) FROM deleted GROUP BY org_id, status;

  WITH deleted AS (
    DELETE FROM warranty_count_deltas
    WHERE (org_id, warranty_end) IN (
      SELECT org_id, warranty_end FROM warranty_count_deltas
      GROUP BY org_id, warranty_end HAVING count(*) > 1
    )
    RETURNING *
  )
  INSERT INTO warranty_count_deltas (org_id, warranty_end, delta)
  SELECT org_id, warranty_end, sum(delta) FROM deleted GROUP BY org_id, warranty_end;
END
$$;

REVOKE EXECUTE ON FUNCTION append_count_deltas, truncate_count_deltas, compact_count_deltas
FROM PUBLIC;
