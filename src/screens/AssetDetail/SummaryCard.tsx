import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusBadge } from '../../components/assets/StatusBadge';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ThemedText } from '../../components/ui/ThemedText';
import { countRemainingDays, getWarrantyStatus } from '../../domain/warranty';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { spacing } from '../../theme/metrics';
import type { Palette } from '../../theme/palette';
import type { Asset } from '../../types/api';
import { formatRemainingDays } from '../../utils/formatDate';
import { getCategoryIcon } from './getCategoryIcon';

interface Props {
  asset: Asset;
}

export function SummaryCard({ asset }: Props): ReactElement {
  const styles = useThemedStyles(createStyles);

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <IconTile icon={getCategoryIcon(asset.category)} tone="navy" size={52} />
        <View style={styles.names}>
          <ThemedText variant="code" style={styles.code}>
            {asset.code}
          </ThemedText>
          <ThemedText role="heading" variant="title">
            {asset.name}
          </ThemedText>
        </View>
      </View>
      <View style={styles.badges}>
        <StatusBadge status={asset.status} />
        <WarrantyCountdown asset={asset} />
      </View>
    </Card>
  );
}

function WarrantyCountdown({ asset: { warrantyEnd } }: Props): ReactElement | null {
  const today = useCurrentTime();
  if (warrantyEnd === null || getWarrantyStatus(warrantyEnd, today) !== 'expiring') {
    return null;
  }

  const remainingTime = formatRemainingDays(countRemainingDays(warrantyEnd, today));
  return <Badge tone="amber" label={`Warranty: ${remainingTime.toLowerCase()}`} />;
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    identity: { flexDirection: 'row', gap: spacing.md },
    names: { flex: 1, justifyContent: 'center', gap: 2 },
    code: { color: palette.tones.navy.text },
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  });
