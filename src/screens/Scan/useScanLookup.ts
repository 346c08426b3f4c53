import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useDependencies } from '../../context/DependenciesContext';
import { formatScannedValue } from '../../domain/scanning';
import { MAX_TERM_LENGTH } from '../../domain/search';
import { useSettings } from '../../context/SettingsContext';
import { useLookupMutation } from '../../hooks/queries/useLookupMutation';
import type { Asset, LookupResponse } from '../../types/api';
import type { TabScreenProps } from '../../types/navigation';

/** The result of a lookup that did not identify exactly one asset. */
export type LookupOutcome =
  | { kind: 'severalMatches'; value: string; assets: Asset[] }
  | { kind: 'noMatch'; value: string; suggestions: Asset[] }
  | { kind: 'failure'; value: string; error: Error };

export interface ScanLookup {
  isPending: boolean;
  outcome: LookupOutcome | null;
  lookUpValue: (value: string) => void;
  chooseAsset: (asset: Asset) => void;
  searchForValue: (value: string) => void;
  dismissOutcome: () => void;
}

/** Handles a value in the same way whether the camera decoded it or the user typed it. */
export function useScanLookup(onAssetFound: (asset: Asset) => void): ScanLookup {
  const { haptics } = useDependencies();
  const { updateSettings } = useSettings();
  const navigation = useNavigation<TabScreenProps<'Scan'>['navigation']>();
  const [outcome, setOutcome] = useState<LookupOutcome | null>(null);

  function showOutcome(newOutcome: LookupOutcome): void {
    haptics.playFeedback('warning');
    setOutcome(newOutcome);
  }

  function handleResponse({ items, suggestions }: LookupResponse, value: string): void {
    const [firstAsset] = items;

    if (firstAsset === undefined) {
      showOutcome({ kind: 'noMatch', value, suggestions });
    } else if (items.length > 1) {
      showOutcome({ kind: 'severalMatches', value, assets: items });
    } else if (navigation.isFocused()) {
      haptics.playFeedback('success');
      onAssetFound(firstAsset);
    }
  }

  const mutation = useLookupMutation({
    onResponse: handleResponse,
    onError: (error, value) => showOutcome({ kind: 'failure', value, error }),
  });

  function lookUpValue(value: string): void {
    if (formatScannedValue(value) !== '') {
      setOutcome(null);
      mutation.mutate(value);
    }
  }

  function chooseAsset(asset: Asset): void {
    setOutcome(null);
    onAssetFound(asset);
  }

  function searchForValue(value: string): void {
    setOutcome(null);
    // A remembered chip such as Brand would hide every match for a code.
    updateSettings({ lastFieldFilter: 'all' });
    navigation.navigate('Search', { term: formatScannedValue(value).slice(0, MAX_TERM_LENGTH) });
  }

  return {
    isPending: mutation.isPending,
    outcome,
    lookUpValue,
    chooseAsset,
    searchForValue,
    dismissOutcome: () => setOutcome(null),
  };
}
