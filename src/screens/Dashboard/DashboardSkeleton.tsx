import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AssetRowsSkeleton } from '../../components/assets/AssetRowsSkeleton';
import { SkeletonShape } from '../../components/states/Skeleton';
import { Card } from '../../components/ui/Card';
import { ASSET_STATUSES } from '../../constants/assetStatuses';
import { spacing } from '../../theme/metrics';

export function DashboardSkeleton(): ReactElement {
  return (
    <>
      <Card style={styles.card}>
        <SkeletonShape width={96} />
        <SkeletonShape width={110} height={30} />
        <SkeletonShape width="100%" height={10} />
        {ASSET_STATUSES.map(status => (
          <CountRowSkeleton key={status} />
        ))}
      </Card>
      <Card style={styles.card}>
        <CountRowSkeleton />
      </Card>
      <SkeletonShape width={160} height={26} />
      <AssetRowsSkeleton />
    </>
  );
}

function CountRowSkeleton(): ReactElement {
  return (
    <View style={styles.row}>
      <SkeletonShape width={30} height={30} />
      <View style={styles.label}>
        <SkeletonShape width="50%" />
      </View>
      <SkeletonShape width={64} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  label: { flex: 1 },
});
