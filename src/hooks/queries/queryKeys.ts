import type { SearchQuery } from '../../types/api';
import type { AssetListFilter } from '../../types/navigation';

export const queryKeys = {
  profile: ['profile'],
  dashboard: ['dashboard'],
  asset: (assetId: string): unknown[] => ['asset', assetId],
  assetList: (filter: AssetListFilter): unknown[] => ['assetList', filter],
  search: (query: SearchQuery): unknown[] => ['search', query],
};
