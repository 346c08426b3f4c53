import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkeletonField, SkeletonShape } from '../../components/states/Skeleton';
import { Card } from '../../components/ui/Card';
import { spacing } from '../../theme/metrics';

const SECTION_ROW_COUNTS = [3, 1, 2];

export function AssetDetailSkeleton(): ReactElement {
  return (
    <>
      <Card style={styles.card}>
        <View style={styles.row}>
          <SkeletonShape width={52} height={52} />
          <SkeletonField />
        </View>
        <SkeletonShape width={72} height={20} />
      </Card>
      {SECTION_ROW_COUNTS.map(rowCount => (
        <Card key={rowCount} style={styles.card}>
          <SkeletonShape width={96} height={16} />
          {Array.from({ length: rowCount }, (_, index) => (
            <View key={index} style={styles.row}>
              <SkeletonField />
              <SkeletonField />
            </View>
          ))}
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
