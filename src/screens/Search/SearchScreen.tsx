import { type ReactElement, useState } from 'react';

import { AssetRowsSkeleton } from '../../components/assets/AssetRowsSkeleton';
import { SelectionButton } from '../../components/assets/SelectionButton';
import { SelectionFooter } from '../../components/assets/SelectionFooter';
import { OrganisationHeader } from '../../components/header/OrganisationHeader';
import { QueryContent } from '../../components/states/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { useSettings } from '../../context/SettingsContext';
import { isSearchable } from '../../domain/search';
import { useAssetSelection } from '../../hooks/useAssetSelection';
import { useTabBarStyle } from '../../hooks/useTabBarStyle';
import type { TabScreenProps } from '../../types/navigation';
import { FieldChips } from './FieldChips';
import { SearchHint } from './SearchHint';
import { SearchInput } from './SearchInput';
import { SearchResults } from './SearchResults';
import { useAssetSearch } from './useAssetSearch';
import { useDebouncedValue } from './useDebouncedValue';

const DEBOUNCE_MS = 300;

export function SearchScreen({ route }: TabScreenProps<'Search'>): ReactElement {
  const { lastFieldFilter: field } = useSettings().settings;
  const selection = useAssetSelection();
  const [text, setText] = useSearchText(route.params);
  const term = useDebouncedValue(text.trim(), DEBOUNCE_MS);
  const search = useAssetSearch(term, field);
  const assets = search.data?.items.map(item => item.asset) ?? [];
  useTabBarStyle(selection.isSelecting ? 'hidden' : 'themed');

  const selectionButton = <SelectionButton selection={selection} hasRows={assets.length > 0} />;
  return (
    <Screen header={<OrganisationHeader title="Search" action={selectionButton} />}>
      <SearchInput text={text} isSearching={search.isFetching} onChangeText={setText} />
      <FieldChips />
      {isSearchable(term) ? (
        <QueryContent query={search} skeleton={<AssetRowsSkeleton />}>
          {results => <SearchResults results={results} selection={selection} />}
        </QueryContent>
      ) : (
        <SearchHint text={text.trim()} />
      )}
      {selection.isSelecting && (
        <SelectionFooter
          selection={selection}
          isAllSelected={assets.every(asset => selection.selectedAssets.has(asset.assetId))}
          onSelectAll={() => selection.addAssets(assets)}
        />
      )}
    </Screen>
  );
}

/** The typed text, which each navigation with a `term` replaces. */
function useSearchText(params: { term: string } | undefined): [string, (text: string) => void] {
  const [text, setText] = useState(params?.term ?? '');
  const [appliedParams, setAppliedParams] = useState(params);

  if (params !== undefined && params !== appliedParams) {
    setAppliedParams(params);
    setText(params.term);
  }
  return [text, setText];
}
