import type pg from 'pg';

/** SQL that formats a timestamptz expression as Date.prototype.toISOString does. */
export function formatTimestampSql(expression: string): string {
  return `to_char(${expression} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export function getSingleRow<Row extends pg.QueryResultRow>({ rows }: pg.QueryResult<Row>): Row {
  const [row] = rows;
  if (!row) {
    throw new Error('Expected 1 row, received 0');
  }
  return row;
}
