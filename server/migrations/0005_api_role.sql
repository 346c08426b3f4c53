-- Roles are cluster-wide, so another database's migration may have created this one, or may be
-- creating it now.
DO $$
BEGIN
  IF to_regrole('tagbeam_api') IS NULL THEN
    CREATE ROLE tagbeam_api NOLOGIN;
  END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN
  RAISE NOTICE 'Role tagbeam_api was created concurrently';
END
$$;

-- Lets the owner's login run the server. A server with a login of its own does not need this.
DO $$
BEGIN
  GRANT tagbeam_api TO CURRENT_USER;
EXCEPTION WHEN insufficient_privilege OR unique_violation THEN
  RAISE NOTICE 'Role tagbeam_api was not granted to %: %', current_user, SQLERRM;
END
$$;

GRANT USAGE ON SCHEMA public TO tagbeam_api;

GRANT SELECT
ON pgmigrations, organisations, users, assets, status_count_deltas, warranty_count_deltas
TO tagbeam_api;

GRANT UPDATE (last_sign_in_at) ON users TO tagbeam_api;
GRANT SELECT, INSERT, UPDATE, DELETE ON sessions, access_tokens, rate_limits TO tagbeam_api;
GRANT EXECUTE ON FUNCTION compact_count_deltas TO tagbeam_api;
