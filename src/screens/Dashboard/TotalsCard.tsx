import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/ui/Card';
import { Divider } from '../../components/ui/Divider';
import { ThemedText } from '../../components/ui/ThemedText';
import { ASSET_STATUSES, STATUS_APPEARANCES } from '../../constants/assetStatuses';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { radii, spacing } from '../../theme/metrics';
import { accentColors } from '../../theme/palette';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import type { Stats } from '../../types/api';
import { formatRelativeTime } from '../../utils/formatDate';
import { formatNumber, formatPercentage } from '../../utils/formatNumber';
import { CountRow } from './CountRow';

interface Props {
  stats: Stats;
}

export function TotalsCard({ stats }: Props): ReactElement {
  const now = useCurrentTime();

  return (
    <Card style={styles.card}>
      <ThemedText variant="overline" color="textMuted">
        Total assets
      </ThemedText>
      <View style={styles.totalRow}>
        <ThemedText
          testID="total-count"
          variant="display"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {formatNumber(stats.total)}
        </ThemedText>
        <ThemedText variant="caption" color="textMuted">
          Updated {formatRelativeTime(stats.updatedAt, now)}
        </ThemedText>
      </View>
      <ProportionBar stats={stats} />
      {ASSET_STATUSES.map((status, index) => (
        <Fragment key={status}>
          {index > 0 && <Divider />}
          <CountRow
            {...STATUS_APPEARANCES[status]}
            count={stats.byStatus[status]}
            percentage={formatPercentage(stats.byStatus[status], stats.total)}
            filter={{ kind: 'status', status }}
          />
        </Fragment>
      ))}
    </Card>
  );
}

function ProportionBar({ stats: { byStatus } }: Props): ReactElement {
  return (
    <View aria-hidden style={styles.bar}>
      {ASSET_STATUSES.filter(status => byStatus[status] > 0).map(status => {
        const backgroundColor = accentColors[STATUS_APPEARANCES[status].tone];
        return (
          <View
            key={status}
            style={[styles.segment, { flexGrow: byStatus[status], backgroundColor }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  totalRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  bar: { flexDirection: 'row', gap: 2, marginTop: spacing.sm, marginBottom: 6 },
  segment: { width: 4, height: 10, borderRadius: radii.pill },
});
