CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gin;

-- pg_trgm skips spaces and punctuation, so a term such as "1/2" would need a table scan. With a
-- rare letter standing in for them, any 3 characters form a trigram.
CREATE FUNCTION to_trigram_text(value text) RETURNS text
IMMUTABLE STRICT PARALLEL SAFE
RETURN regexp_replace(value COLLATE "default", '[^[:alnum:]]', 'q', 'g');

CREATE INDEX assets_substring_idx ON assets USING gin (
  org_id,
  to_trigram_text(code_lc) gin_trgm_ops,
  to_trigram_text(name_lc) gin_trgm_ops,
  to_trigram_text(serial_lc) gin_trgm_ops,
  to_trigram_text(brand_lc) gin_trgm_ops,
  to_trigram_text(model_lc) gin_trgm_ops
);
