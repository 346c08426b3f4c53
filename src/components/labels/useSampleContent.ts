import { useMemo } from 'react';

import { useLastViewedAsset } from '../../context/LastViewedAssetContext';
import {
  createLabelContent,
  type LabelContent,
  PLACEHOLDER_ASSET,
} from '../../domain/labels/labelContent';
import { useProfileQuery } from '../../hooks/queries/useProfileQuery';

/** The content of template previews: the last viewed asset, or a placeholder. */
export function useSampleContent(): LabelContent {
  const { lastViewedAsset } = useLastViewedAsset();
  const organisation = useProfileQuery().data?.organisation;

  return useMemo(
    () => createLabelContent(lastViewedAsset ?? PLACEHOLDER_ASSET, organisation),
    [lastViewedAsset, organisation],
  );
}
