import type { AssetListItem } from '../../components/assets/SelectableAssetList';
import { MAX_RESULT_COUNT } from '../../domain/search';
import type { SearchResult } from '../../hooks/queries/useSearchQuery';
import type { SearchItem } from '../../types/api';
import { formatCount } from '../../utils/formatNumber';

export interface MergedResults {
  items: AssetListItem[];
  hasMore: boolean;
}

/** Prefix matches first, then the other substring matches under their own heading. */
export function mergeSearchResults(
  prefixResult: SearchResult,
  substringResult: SearchResult | undefined,
): MergedResults {
  const resultCount = formatCount(prefixResult.items.length, 'result');
  const heading = prefixResult.hasMore ? `First ${resultCount}` : resultCount;
  const prefixItems = buildGroup(prefixResult.items, prefixResult.term, heading);
  if (substringResult === undefined) {
    return { items: prefixItems, hasMore: prefixResult.hasMore };
  }

  const { term } = substringResult;
  const prefixIds = new Set(prefixResult.items.map(asset => asset.assetId));
  const otherAssets = substringResult.items.filter(asset => !prefixIds.has(asset.assetId));
  const items = [...prefixItems, ...buildGroup(otherAssets, term, `Containing “${term}”`)];

  return {
    items: items.slice(0, MAX_RESULT_COUNT),
    hasMore: substringResult.hasMore || items.length > MAX_RESULT_COUNT,
  };
}

function buildGroup(assets: SearchItem[], searchTerm: string, heading: string): AssetListItem[] {
  return assets.map((asset, index) => ({
    asset,
    heading: index === 0 ? heading : undefined,
    searchTerm,
    matchedFields: asset.matchedFields,
  }));
}
