import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SEARCH_FIELD_LABELS } from '../../constants/searchFields';
import { getSearchFieldValue } from '../../domain/search';
import { countRemainingDays } from '../../domain/warranty';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import type { Asset } from '../../types/api';
import type { IconName } from '../../types/icon';
import { capitaliseFirstLetter } from '../../utils/capitaliseFirstLetter';
import { formatDate, formatRelativeTime, formatRemainingDays } from '../../utils/formatDate';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { HighlightedText } from './HighlightedText';

type DetailField = 'serial' | 'brand' | 'model';

export type DetailKind = DetailField | 'location' | 'updated' | 'warranty';

const FIELD_ICONS: Record<DetailField, IconName> = {
  serial: 'barcode',
  brand: 'factory',
  model: 'cube-outline',
};

interface Props {
  asset: Asset;
  kind: DetailKind;
  highlightTerm: string | undefined;
}

export function AssetRowDetail({ asset, kind, highlightTerm }: Props): ReactElement | null {
  switch (kind) {
    case 'location':
      return <DetailLine icon="map-marker-outline">{asset.location ?? 'No location'}</DetailLine>;
    case 'updated':
      return <UpdatedLine asset={asset} />;
    case 'warranty':
      return asset.warrantyEnd === null ? null : <WarrantyLine warrantyEnd={asset.warrantyEnd} />;
    default:
      return <FieldLine asset={asset} kind={kind} highlightTerm={highlightTerm} />;
  }
}

function UpdatedLine({ asset }: { asset: Asset }): ReactElement {
  const updatedTime = capitaliseFirstLetter(formatRelativeTime(asset.updatedAt, useCurrentTime()));

  return (
    <DetailLine icon="clock-outline">
      {asset.location === null ? updatedTime : `${updatedTime} · ${asset.location}`}
    </DetailLine>
  );
}

function WarrantyLine({ warrantyEnd }: { warrantyEnd: string }): ReactElement {
  const remainingDays = countRemainingDays(warrantyEnd, useCurrentTime());

  return (
    <DetailLine icon="shield-alert-outline">
      {formatRemainingDays(remainingDays)} · {formatDate(warrantyEnd)}
    </DetailLine>
  );
}

function FieldLine({
  asset,
  kind,
  highlightTerm,
}: Props & { kind: DetailField }): ReactElement | null {
  const value = getSearchFieldValue(asset, kind);
  if (value === null) {
    return null;
  }

  return (
    <DetailLine icon={FIELD_ICONS[kind]}>
      {SEARCH_FIELD_LABELS[kind]}{' '}
      <ThemedText variant={kind === 'serial' ? 'code' : 'label'}>
        <HighlightedText text={value} term={highlightTerm} />
      </ThemedText>
    </DetailLine>
  );
}

function DetailLine({ icon, children }: PropsWithChildren<{ icon: IconName }>): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} />
      <ThemedText variant="caption" color="textMuted" numberOfLines={2} style={styles.text}>
        {children}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
