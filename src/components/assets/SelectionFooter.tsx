import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { AssetSelection } from '../../hooks/useAssetSelection';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { spacing } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { ScreenFooter } from '../ui/ScreenFooter';
import { TextButton } from '../ui/TextButton';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  selection: AssetSelection;
  isAllSelected: boolean;
  onSelectAll: () => void;
}

export function SelectionFooter({ selection, isAllSelected, onSelectAll }: Props): ReactElement {
  const navigation = useRootNavigation();
  const isLargeText = useIsLargeText();
  const assets = [...selection.selectedAssets.values()];
  const summary = `${assets.length} selected`;

  useAnnouncement(summary);
  useAndroidBackButton(selection.stopSelecting);

  return (
    <ScreenFooter>
      <View style={styles.row}>
        <ThemedText variant="heading" style={styles.summary}>
          {summary}
        </ThemedText>
        {isAllSelected ? (
          <TextButton label="Clear" onPress={selection.selectNone} />
        ) : (
          <TextButton label="Select all" onPress={onSelectAll} />
        )}
        <Button
          icon="tag-text-outline"
          label="Label"
          isDisabled={assets.length === 0}
          onPress={() => navigation.navigate('LabelPreview', { assets })}
          style={isLargeText && styles.wideButton}
        />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
  },
  summary: { flexGrow: 1 },
  wideButton: { width: '100%', marginTop: spacing.sm },
});
