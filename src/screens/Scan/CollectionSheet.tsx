import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Sheet } from '../../components/ui/Sheet';
import { ThemedText } from '../../components/ui/ThemedText';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { radii, spacing } from '../../theme/metrics';
import type { Palette } from '../../theme/palette';
import type { AssetCollection } from './useAssetCollection';

interface Props {
  collection: AssetCollection;
}

export function CollectionSheet({ collection }: Props): ReactElement {
  const styles = useThemedStyles(createStyles);
  const closeSheet = (): void => collection.setIsReviewing(false);

  return (
    <Sheet title="Scanned assets" isVisible={collection.isReviewing} onRequestClose={closeSheet}>
      {collection.assets.map(asset => (
        <Card key={asset.assetId} style={styles.row}>
          <View style={styles.texts}>
            <ThemedText variant="code" style={styles.code}>
              {asset.code}
            </ThemedText>
            <ThemedText variant="heading" numberOfLines={1}>
              {asset.name}
            </ThemedText>
          </View>
          <IconButton
            icon="minus-circle-outline"
            label={`Remove ${asset.code}`}
            onPress={() => collection.removeAsset(asset)}
          />
        </Card>
      ))}
      {collection.assets.length === 0 ? (
        <ThemedText variant="paragraph" color="textSecondary">
          Scan one asset after another, then print all their labels in one go.
        </ThemedText>
      ) : (
        <Button variant="destructive" label="Remove all" onPress={collection.clearAssets} />
      )}
      <Button icon="line-scan" label="Keep scanning" onPress={closeSheet} />
    </Sheet>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: spacing.sm,
      paddingRight: spacing.xs,
      borderRadius: radii.row,
    },
    texts: { flex: 1, gap: 2 },
    code: { color: palette.tones.navy.text },
  });
