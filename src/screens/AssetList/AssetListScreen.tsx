import type { ReactElement } from 'react';

import { AssetRowsSkeleton } from '../../components/assets/AssetRowsSkeleton';
import { SelectableAssetList } from '../../components/assets/SelectableAssetList';
import { SelectionButton } from '../../components/assets/SelectionButton';
import { SelectionFooter } from '../../components/assets/SelectionFooter';
import { ScreenHeader } from '../../components/header/ScreenHeader';
import { QueryContent } from '../../components/states/QueryContent';
import { StateMessage } from '../../components/states/StateMessage';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useAssetListQuery } from '../../hooks/queries/useAssetListQuery';
import { useAssetSelection } from '../../hooks/useAssetSelection';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { Asset } from '../../types/api';
import type { RootStackScreenProps } from '../../types/navigation';
import { formatCount } from '../../utils/formatNumber';
import { describeListFilter, ROW_DETAILS } from './describeListFilter';
import { NextPageStatus } from './NextPageStatus';
import { useSelectAllPages } from './useSelectAllPages';

export function AssetListScreen({
  navigation,
  route,
}: RootStackScreenProps<'AssetList'>): ReactElement {
  const { filter } = route.params;
  const { title, subtitle, sortOrder, emptyIcon, emptyDescription } = describeListFilter(filter);
  const { query, refreshList, loadNextPage } = useAssetListQuery(filter);
  const { refreshControl } = usePullToRefresh(refreshList);
  const selection = useAssetSelection();
  const { isAllSelected, selectAll } = useSelectAllPages(query, selection);

  // A failed page is reported at the end of the list, where the user is.
  const firstPageQuery = { ...query, error: query.isFetchNextPageError ? null : query.error };

  function renderList(assets: Asset[]): ReactElement {
    if (assets.length === 0) {
      return (
        <StateMessage icon={emptyIcon} title="Nothing to show" description={emptyDescription}>
          <Button variant="secondary" label="Go back" onPress={navigation.goBack} />
        </StateMessage>
      );
    }

    const assetCount = formatCount(assets.length, 'asset');
    const heading = query.hasNextPage ? sortOrder : `${sortOrder} · ${assetCount}`;
    return (
      <SelectableAssetList
        items={assets.map((asset, index) => (index === 0 ? { asset, heading } : { asset }))}
        details={ROW_DETAILS[filter.kind]}
        selection={selection}
        refreshControl={refreshControl}
        onEndReached={loadNextPage}
        footer={<NextPageStatus query={query} />}
      />
    );
  }

  const header = (
    <ScreenHeader
      title={title}
      subtitle={subtitle}
      onBack={navigation.goBack}
      action={<SelectionButton selection={selection} hasRows={Boolean(query.data?.length)} />}
    />
  );
  return (
    <Screen header={header}>
      <QueryContent query={firstPageQuery} skeleton={<AssetRowsSkeleton />}>
        {renderList}
      </QueryContent>
      {selection.isSelecting && (
        <SelectionFooter
          selection={selection}
          isAllSelected={isAllSelected}
          onSelectAll={() => void selectAll()}
        />
      )}
    </Screen>
  );
}
