import { type ReactElement, useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';

import {
  type AssetListItem,
  SelectableAssetList,
} from '../../components/assets/SelectableAssetList';
import { StateMessage } from '../../components/states/StateMessage';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useSettings } from '../../context/SettingsContext';
import { MAX_RESULT_COUNT } from '../../domain/search';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { AssetSelection } from '../../hooks/useAssetSelection';
import type { MergedResults } from './mergeSearchResults';

const ROW_DETAILS = ['location'] as const;
const LIMIT_MESSAGE = `Showing the first ${MAX_RESULT_COUNT} matches. Type more to narrow them down.`;

interface Props {
  results: MergedResults;
  selection: AssetSelection;
}

export function SearchResults({ results: { items, hasMore }, selection }: Props): ReactElement {
  const listRef = useRef<FlatList<AssetListItem>>(null);
  const [firstItem] = items;

  useAnnouncement(firstItem?.heading ?? null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [firstItem?.asset.assetId, firstItem?.searchTerm]);

  if (firstItem === undefined) {
    return <NoMatchMessage />;
  }

  return (
    <SelectableAssetList
      ref={listRef}
      items={items}
      details={ROW_DETAILS}
      selection={selection}
      footer={hasMore && <Notice kind="info" message={LIMIT_MESSAGE} />}
    />
  );
}

function NoMatchMessage(): ReactElement {
  const { settings, updateSettings } = useSettings();

  return (
    <StateMessage
      icon="magnify-close"
      title="No assets match."
      description="Check the spelling, or try fewer characters."
    >
      {settings.lastFieldFilter !== 'all' && (
        <Button
          variant="secondary"
          label="Search all fields"
          onPress={() => updateSettings({ lastFieldFilter: 'all' })}
        />
      )}
    </StateMessage>
  );
}
