import type { Database } from '../../../database/database.js';
import { isStorableText } from '../../../http/schemas.js';
import type { Asset } from '../schemas.js';
import { getExactCandidates, getSuggestionCandidates, trimScannedValue } from './candidates.js';
import type { LookupResponse } from './schemas.js';
import { FIND_EXACT_MATCHES_SQL, FIND_SUGGESTIONS_SQL } from './sql.js';

interface LookupRepository {
  lookUpAssets(orgId: string, scannedValue: string): Promise<LookupResponse>;
}

export function createLookupRepository(database: Database): LookupRepository {
  return {
    // A symbol can hold any bytes, so a value that PostgreSQL cannot store is a miss, not an error.
    async lookUpAssets(orgId, scannedValue) {
      const value = trimScannedValue(scannedValue);

      const { rows: items } = await database.query<Asset>({
        name: 'find-exact-matches',
        text: FIND_EXACT_MATCHES_SQL,
        values: [orgId, getExactCandidates(value).filter(isStorableText)],
      });
      if (items.length > 0) {
        return { items, suggestions: [] };
      }

      const { rows: suggestions } = await database.query<Asset>({
        name: 'find-suggestions',
        text: FIND_SUGGESTIONS_SQL,
        values: [orgId, getSuggestionCandidates(value).filter(isStorableText)],
      });
      return { items: [], suggestions };
    },
  };
}
