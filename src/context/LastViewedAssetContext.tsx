import { createContext, type PropsWithChildren, type ReactElement, useMemo, useState } from 'react';

import type { Asset } from '../types/api';
import { useRequiredContext } from './useRequiredContext';

interface LastViewedAssetContextValue {
  lastViewedAsset: Asset | null;
  setLastViewedAsset: (asset: Asset) => void;
}

const LastViewedAssetContext = createContext<LastViewedAssetContextValue | null>(null);

/** Holds, in memory only, the asset with which label templates are previewed. */
export function LastViewedAssetProvider({ children }: PropsWithChildren): ReactElement {
  const [lastViewedAsset, setLastViewedAsset] = useState<Asset | null>(null);
  const value = useMemo(() => ({ lastViewedAsset, setLastViewedAsset }), [lastViewedAsset]);

  return <LastViewedAssetContext value={value}>{children}</LastViewedAssetContext>;
}

export function useLastViewedAsset(): LastViewedAssetContextValue {
  return useRequiredContext(LastViewedAssetContext, 'LastViewedAssetProvider');
}
