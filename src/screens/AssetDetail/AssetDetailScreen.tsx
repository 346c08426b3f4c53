import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { ScreenHeader } from '../../components/header/ScreenHeader';
import { QueryContent } from '../../components/states/QueryContent';
import { StateMessage } from '../../components/states/StateMessage';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenFooter } from '../../components/ui/ScreenFooter';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { useLastViewedAsset } from '../../context/LastViewedAssetContext';
import { useAssetQuery } from '../../hooks/queries/useAssetQuery';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { isApiError } from '../../services/api/ApiError';
import type { RootStackScreenProps } from '../../types/navigation';
import { AssetDetailSkeleton } from './AssetDetailSkeleton';
import { AssetSections } from './AssetSections';
import { SummaryCard } from './SummaryCard';

export function AssetDetailScreen({
  navigation,
  route,
}: RootStackScreenProps<'AssetDetail'>): ReactElement {
  const query = useAssetQuery(route.params.assetId);
  const { refreshControl } = usePullToRefresh(query.refetch);
  const { setLastViewedAsset } = useLastViewedAsset();
  const isFocused = useIsFocused();
  const asset = query.data;

  useEffect(() => {
    if (asset && isFocused) {
      setLastViewedAsset(asset);
    }
  }, [asset, isFocused, setLastViewedAsset]);

  const header = <ScreenHeader title="Asset" subtitle={asset?.code} onBack={navigation.goBack} />;

  if (isApiError(query.error, 'not_found')) {
    return (
      <Screen header={header}>
        <StateMessage
          icon="package-variant-remove"
          title="This asset is no longer available."
          description="It has been removed from your organisation’s records."
        >
          <Button variant="secondary" label="Go back" onPress={navigation.goBack} />
        </StateMessage>
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <QueryContent query={query} skeleton={<AssetDetailSkeleton />}>
        {loadedAsset => (
          <ScreenScrollView refreshControl={refreshControl}>
            <SummaryCard asset={loadedAsset} />
            <AssetSections asset={loadedAsset} />
          </ScreenScrollView>
        )}
      </QueryContent>
      {asset && (
        <ScreenFooter>
          <Button
            icon="tag-text-outline"
            label="Label"
            onPress={() => navigation.navigate('LabelPreview', { assets: [asset] })}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
