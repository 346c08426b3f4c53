import type { Database } from '../../../database/database.js';
import {
  MATCHED_FIELDS,
  type SearchItem,
  type SearchQuery,
  type SearchResponse,
} from './schemas.js';
import { buildPrefixSearchSql, buildSampleSearchSql, buildTrigramSearchSql } from './sql.js';

const SQL_BUILDERS = {
  prefix: buildPrefixSearchSql,
  sample: buildSampleSearchSql,
  trigram: buildTrigramSearchSql,
};

interface SearchRepository {
  searchAssets(orgId: string, query: SearchQuery): Promise<SearchResponse>;
}

export function createSearchRepository(database: Database): SearchRepository {
  async function runSearch(
    orgId: string,
    { q, field, limit }: SearchQuery,
    method: keyof typeof SQL_BUILDERS,
  ): Promise<SearchResponse> {
    const { rows } = await database.query<SearchItem>({
      name: `search-${field}-by-${method}`,
      text: SQL_BUILDERS[method](field === 'all' ? MATCHED_FIELDS : [field]),
      values: [orgId, q, limit + 1],
    });

    return { items: rows.slice(0, limit), hasMore: rows.length > limit };
  }

  return {
    async searchAssets(orgId, query) {
      if (query.match === 'prefix') {
        return runSearch(orgId, query, 'prefix');
      }

      // The trigram index is slowest for common terms, and those fill a page from a small sample.
      const sampleResponse = await runSearch(orgId, query, 'sample');
      return sampleResponse.hasMore ? sampleResponse : runSearch(orgId, query, 'trigram');
    },
  };
}
