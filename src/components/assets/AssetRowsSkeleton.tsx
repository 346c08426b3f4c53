import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../theme/metrics';
import { SkeletonShape } from '../states/Skeleton';
import { Card } from '../ui/Card';

const NAME_WIDTHS = ['62%', '48%', '70%', '54%', '44%', '66%', '52%'] as const;

export function AssetRowsSkeleton(): ReactElement {
  return (
    <View style={styles.rows}>
      {NAME_WIDTHS.map(nameWidth => (
        <Card key={nameWidth} style={styles.row}>
          <View style={styles.firstLine}>
            <SkeletonShape width={88} />
            <SkeletonShape width={72} height={16} />
          </View>
          <SkeletonShape width={nameWidth} height={14} />
          <SkeletonShape width="36%" />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 10 },
  row: { gap: 7, borderRadius: radii.row },
  firstLine: { flexDirection: 'row', justifyContent: 'space-between' },
});
