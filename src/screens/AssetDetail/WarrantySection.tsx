import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/ui/Badge';
import { TitledCard } from '../../components/ui/TitledCard';
import { getWarrantyStatus, type WarrantyStatus } from '../../domain/warranty';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import type { Tone } from '../../theme/palette';
import { formatDate } from '../../utils/formatDate';
import { DetailField, FieldRow } from './DetailField';

const BADGES: Record<WarrantyStatus, { label: string; tone: Tone }> = {
  active: { label: 'Active', tone: 'green' },
  expiring: { label: 'Expiring', tone: 'amber' },
  expired: { label: 'Expired', tone: 'red' },
  unknown: { label: 'No warranty data', tone: 'slate' },
};

interface Props {
  warrantyEnd: string | null;
}

export function WarrantySection({ warrantyEnd }: Props): ReactElement {
  const status = getWarrantyStatus(warrantyEnd, useCurrentTime());

  return (
    <TitledCard title="Warranty">
      <FieldRow>
        <DetailField label="End date" value={warrantyEnd && formatDate(warrantyEnd)} />
        <View style={styles.badge}>
          <Badge {...BADGES[status]} />
        </View>
      </FieldRow>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
});
