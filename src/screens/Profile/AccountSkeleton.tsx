import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonField, SkeletonShape } from '../../components/states/Skeleton';
import { Card } from '../../components/ui/Card';
import { spacing } from '../../theme/metrics';

const ROW_COUNT = 4;

export function AccountSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.cards}>
      <Card style={styles.row}>
        <SkeletonShape width={56} height={56} />
        <SkeletonField />
      </Card>
      <Card style={styles.details}>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonShape width={34} height={34} />
            <SkeletonField />
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  details: { gap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
