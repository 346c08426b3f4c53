import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/ui/Card';
import { EXPIRING_WINDOW_DAYS } from '../../domain/warranty';
import { spacing } from '../../theme/metrics';
import { CountRow } from './CountRow';

interface Props {
  expiringCount: number;
}

export function WarrantyCard({ expiringCount }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <CountRow
        label={`Warranties ending in ${EXPIRING_WINDOW_DAYS} days`}
        icon="shield-alert-outline"
        tone="amber"
        count={expiringCount}
        filter={{ kind: 'expiringWarranty' }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
