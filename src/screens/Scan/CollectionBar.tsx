import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ThemedText } from '../../components/ui/ThemedText';
import { Touchable } from '../../components/ui/Touchable';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { spacing } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { formatCount } from '../../utils/formatNumber';
import { CollectionSheet } from './CollectionSheet';
import type { Scanner } from './useScanner';

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE };

interface Props {
  scanner: Scanner;
}

export function CollectionBar({ scanner: { collection, lookup } }: Props): ReactElement {
  const navigation = useRootNavigation();
  const { assets } = collection;
  const assetCount = formatCount(assets.length, 'asset');
  const lastAsset = assets.at(-1);

  return (
    <Card style={styles.bar}>
      <Touchable
        role="button"
        aria-label={`Review ${assetCount}`}
        // A pending lookup may open its own sheet, and iOS cannot show two.
        disabled={lookup.isPending}
        onPress={() => collection.setIsReviewing(true)}
        style={styles.summary}
      >
        <View style={styles.texts}>
          <ThemedText variant="heading" {...LINE_PROPS}>
            {assetCount}
          </ThemedText>
          <ThemedText variant="caption" color="textMuted" {...LINE_PROPS}>
            {lastAsset ? `Last: ${lastAsset.code}` : 'Scan to add'}
          </ThemedText>
        </View>
        <Icon name="chevron-up" />
      </Touchable>
      <Button
        icon="tag-text-outline"
        label="Label"
        isDisabled={assets.length === 0}
        onPress={() => navigation.navigate('LabelPreview', { assets })}
      />
      <CollectionSheet collection={collection} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', padding: spacing.sm },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  texts: { flex: 1, gap: 1 },
});
