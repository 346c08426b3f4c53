import { useCallback, useState } from 'react';

import { useDependencies } from '../context/DependenciesContext';
import type { Asset } from '../types/api';

export interface AssetSelection {
  isSelecting: boolean;
  /** Keyed by asset id, in the order of selection. */
  selectedAssets: ReadonlyMap<string, Asset>;
  /** Also starts selecting. Its identity is stable, so that rows stay memoised. */
  toggleAsset: (asset: Asset) => void;
  addAssets: (assets: Asset[]) => void;
  selectNone: () => void;
  stopSelecting: () => void;
}

const NO_ASSETS: ReadonlyMap<string, Asset> = new Map();

export function useAssetSelection(): AssetSelection {
  const { haptics } = useDependencies();
  const [selectedAssets, setSelectedAssets] = useState<ReadonlyMap<string, Asset> | null>(null);

  const toggleAsset = useCallback(
    (asset: Asset) => {
      haptics.playFeedback('selection');
      setSelectedAssets(current => {
        const next = new Map(current);
        if (next.has(asset.assetId)) {
          next.delete(asset.assetId);
        } else {
          next.set(asset.assetId, asset);
        }
        return next;
      });
    },
    [haptics],
  );

  function addAssets(assets: Asset[]): void {
    const entries = assets.map(asset => [asset.assetId, asset] as const);
    setSelectedAssets(current => current && new Map([...current, ...entries]));
  }

  return {
    isSelecting: selectedAssets !== null,
    selectedAssets: selectedAssets ?? NO_ASSETS,
    toggleAsset,
    addAssets,
    selectNone: () => setSelectedAssets(NO_ASSETS),
    stopSelecting: () => setSelectedAssets(null),
  };
}
