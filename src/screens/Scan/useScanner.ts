import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useOpenAsset } from '../../hooks/useOpenAsset';
import type { Asset } from '../../types/api';
import { type AssetCollection, useAssetCollection } from './useAssetCollection';
import { type ScanLookup, useScanLookup } from './useScanLookup';

export type ScanMode = 'single' | 'multiple';

/** The state that the camera and "Type a code" share. */
export interface Scanner {
  mode: ScanMode;
  setMode: (mode: ScanMode) => void;
  lookup: ScanLookup;
  collection: AssetCollection;
}

export function useScanner(): Scanner {
  const openAsset = useOpenAsset();
  const collection = useAssetCollection();
  const [mode, setMode] = useState<ScanMode>('single');

  function handleAsset(asset: Asset): void {
    AccessibilityInfo.announceForAccessibility(`Found ${asset.name}`);
    if (mode === 'single') {
      openAsset(asset);
    } else {
      collection.addAsset(asset);
    }
  }

  return { mode, setMode, lookup: useScanLookup(handleAsset), collection };
}
