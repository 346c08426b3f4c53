import type { ReactElement } from 'react';

import { AssetRow } from '../../components/assets/AssetRow';
import { describeRequestError } from '../../components/states/describeRequestError';
import { Button } from '../../components/ui/Button';
import { ThemedText } from '../../components/ui/ThemedText';
import { formatScannedValue } from '../../domain/scanning';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Asset } from '../../types/api';
import type { LookupOutcome, ScanLookup } from './useScanLookup';

const ROW_DETAILS = ['serial', 'location'] as const;

export function describeOutcome(outcome: LookupOutcome): { title: string; description: string } {
  const value = formatScannedValue(outcome.value);

  switch (outcome.kind) {
    case 'severalMatches':
      return {
        title: `${outcome.assets.length} assets match ${value}`,
        description: 'Choose the one in front of you.',
      };
    case 'noMatch':
      return {
        title: `No asset for code ${value}`,
        description: 'No code, barcode or serial number matches it exactly.',
      };
    case 'failure':
      return describeRequestError(outcome.error);
  }
}

interface Props {
  outcome: LookupOutcome;
  lookup: ScanLookup;
}

/** Everything under an outcome's title, in the camera's sheet and in "Type a code". */
export function OutcomeContent({ outcome, lookup }: Props): ReactElement {
  const { title, description } = describeOutcome(outcome);
  useAnnouncement(title);

  function renderRow(asset: Asset): ReactElement {
    return (
      <AssetRow
        key={asset.assetId}
        asset={asset}
        details={ROW_DETAILS}
        onPress={lookup.chooseAsset}
      />
    );
  }

  return (
    <>
      <ThemedText variant="paragraph" color="textSecondary">
        {description}
      </ThemedText>
      {outcome.kind === 'severalMatches' && outcome.assets.map(renderRow)}
      {outcome.kind === 'noMatch' && (
        <>
          {outcome.suggestions.length > 0 && (
            <ThemedText role="heading" variant="overline" color="textMuted">
              Did you mean
            </ThemedText>
          )}
          {outcome.suggestions.map(renderRow)}
          <Button
            icon="magnify"
            label="Search instead"
            onPress={() => lookup.searchForValue(outcome.value)}
          />
        </>
      )}
      {outcome.kind === 'failure' && (
        <Button icon="refresh" label="Retry" onPress={() => lookup.lookUpValue(outcome.value)} />
      )}
    </>
  );
}
