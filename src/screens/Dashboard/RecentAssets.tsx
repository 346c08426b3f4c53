import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AssetRow } from '../../components/assets/AssetRow';
import { Icon } from '../../components/ui/Icon';
import { ThemedText } from '../../components/ui/ThemedText';
import { useOpenAsset } from '../../hooks/useOpenAsset';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { spacing } from '../../theme/metrics';
import { fixedColors, type Palette } from '../../theme/palette';
import type { Asset } from '../../types/api';

const ROW_DETAILS = ['updated'] as const;

interface Props {
  assets: Asset[];
}

export function RecentAssets({ assets }: Props): ReactElement {
  const styles = useThemedStyles(createStyles);
  const openAsset = useOpenAsset();

  return (
    <View style={styles.section}>
      <View style={styles.headingRow}>
        <View style={styles.tag}>
          <Icon name="history" size={14} color={fixedColors.onDark} />
          <ThemedText role="heading" variant="overline" style={styles.heading}>
            Recently updated
          </ThemedText>
        </View>
        <View style={styles.rule} />
      </View>
      {assets.map(asset => (
        <AssetRow key={asset.assetId} asset={asset} details={ROW_DETAILS} onPress={openAsset} />
      ))}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    section: { gap: 10, marginTop: spacing.xs },
    headingRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    tag: {
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 10,
      paddingVertical: 6,
      borderRadius: 8,
      backgroundColor: fixedColors.navy,
    },
    heading: { flexShrink: 1, color: fixedColors.onDark },
    rule: { flex: 1, height: 1, backgroundColor: palette.outline },
  });
