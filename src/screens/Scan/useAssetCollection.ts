import { useState } from 'react';

import { useShowToast } from '../../context/ToastContext';
import { MAX_LABEL_COUNT } from '../../domain/paper/printJob';
import type { Asset } from '../../types/api';

const LIMIT_MESSAGE = `One print job holds ${MAX_LABEL_COUNT} labels. Print these, then carry on.`;

export interface AssetCollection {
  /** In the order of scanning. */
  assets: Asset[];
  /** True while the sheet that lists the assets is open. */
  isReviewing: boolean;
  setIsReviewing: (isReviewing: boolean) => void;
  addAsset: (asset: Asset) => void;
  removeAsset: (asset: Asset) => void;
  clearAssets: () => void;
}

export function useAssetCollection(): AssetCollection {
  const showToast = useShowToast();
  const [assets, setAssets] = useState<Asset[]>([]);
  const [isReviewing, setIsReviewing] = useState(false);

  function addAsset(asset: Asset): void {
    if (assets.some(({ assetId }) => assetId === asset.assetId)) {
      showToast({ kind: 'info', message: `${asset.code} is already in the list.` });
    } else if (assets.length >= MAX_LABEL_COUNT) {
      showToast({ kind: 'error', message: LIMIT_MESSAGE });
    } else {
      setAssets(current => [...excludeAsset(current, asset), asset]);
    }
  }

  return {
    assets,
    isReviewing,
    setIsReviewing,
    addAsset,
    removeAsset: asset => setAssets(current => excludeAsset(current, asset)),
    clearAssets: () => setAssets([]),
  };
}

function excludeAsset(assets: Asset[], { assetId }: Asset): Asset[] {
  return assets.filter(asset => asset.assetId !== assetId);
}
