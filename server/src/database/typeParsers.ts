import pg from 'pg';

/** Keeps `date` values as YYYY-MM-DD. By default pg turns them into a Date at local midnight. */
export function createTypeParsers(): pg.CustomTypesConfig {
  const typeParsers = new pg.TypeOverrides();
  typeParsers.setTypeParser(pg.types.builtins.DATE, value => value);
  return typeParsers;
}
