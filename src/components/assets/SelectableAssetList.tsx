import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import type { AssetSelection } from '../../hooks/useAssetSelection';
import { useOpenAsset } from '../../hooks/useOpenAsset';
import { contentColumn, spacing } from '../../theme/metrics';
import type { Asset, MatchedField } from '../../types/api';
import { BottomSpacer } from '../ui/BottomSpacer';
import { ThemedText } from '../ui/ThemedText';
import { AssetRow } from './AssetRow';
import type { DetailKind } from './AssetRowDetail';

/** Rows stay mounted for this many screen heights, centred on the visible one. */
const WINDOW_SIZE = 7;
/** The next page is requested this many screen heights before the end of the list. */
const END_REACHED_THRESHOLD = 2;

export interface AssetListItem {
  asset: Asset;
  /** Shown above the row that starts a group. */
  heading?: string;
  searchTerm?: string;
  matchedFields?: MatchedField[];
}

interface Props extends Pick<FlatListProps<AssetListItem>, 'refreshControl' | 'onEndReached'> {
  items: AssetListItem[];
  details: readonly DetailKind[];
  selection: AssetSelection;
  footer: ReactNode;
  ref?: Ref<FlatList<AssetListItem>>;
}

/** A virtualised list in which a tap opens an asset and a long press starts selecting. */
export function SelectableAssetList({
  items,
  details,
  selection,
  footer,
  ...listProps
}: Props): ReactElement {
  const openAsset = useOpenAsset();
  const { isSelecting, selectedAssets, toggleAsset } = selection;

  function renderItem({ heading, ...rowProps }: AssetListItem): ReactElement {
    return (
      <View style={styles.item}>
        {heading !== undefined && (
          <ThemedText role="heading" variant="overline" color="textMuted" style={styles.heading}>
            {heading}
          </ThemedText>
        )}
        <AssetRow
          {...rowProps}
          details={details}
          isSelected={isSelecting ? selectedAssets.has(rowProps.asset.assetId) : undefined}
          onPress={isSelecting ? toggleAsset : openAsset}
          onLongPress={toggleAsset}
        />
      </View>
    );
  }

  return (
    <FlatList
      testID="asset-list"
      data={items}
      keyExtractor={item => item.asset.assetId}
      renderItem={({ item }) => renderItem(item)}
      windowSize={WINDOW_SIZE}
      onEndReachedThreshold={END_REACHED_THRESHOLD}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListFooterComponent={
        <>
          {footer}
          {!isSelecting && <BottomSpacer />}
        </>
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, padding: spacing.lg, paddingTop: spacing.sm },
  item: { paddingBottom: 10 },
  heading: { paddingTop: 6, paddingBottom: 10 },
});
