import type pg from 'pg';
import type { Database } from '../../../database/database.js';
import {
  MATCHED_FIELDS,
  type SearchItem,
  type SearchQuery,
  type SearchResponse,
} from './schemas.js';
import { buildPrefixSearchSql, buildSubstringSearchSql } from './sql.js';

interface SearchRepository {
  searchAssets(orgId: string, query: SearchQuery): Promise<SearchResponse>;
}

function buildStatement({ field, match }: SearchQuery): pg.QueryConfig {
  const fields = field === 'all' ? MATCHED_FIELDS : [field];

  if (match === 'prefix') {
    return { name: `search-by-prefix-${field}`, text: buildPrefixSearchSql(fields) };
  }
  // Unnamed, so that it is planned for each term: the trigram index is fastest for a rare term,
  // and a scan that stops at the limit for a common one.
  return { text: buildSubstringSearchSql(fields) };
}

export function createSearchRepository(database: Database): SearchRepository {
  return {
    async searchAssets(orgId, query) {
      const { q, limit } = query;
      const { rows } = await database.query<SearchItem>({
        ...buildStatement(query),
        values: [orgId, q, limit + 1],
      });

      return { items: rows.slice(0, limit), hasMore: rows.length > limit };
    },
  };
}
