import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { ThemedText } from '../../components/ui/ThemedText';
import { Touchable } from '../../components/ui/Touchable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { fonts } from '../../theme/typography';
import type { IconName } from '../../types/icon';
import type { AssetListFilter } from '../../types/navigation';
import { formatCount, formatNumber } from '../../utils/formatNumber';

interface Props {
  label: string;
  icon: IconName;
  tone: Tone;
  count: number;
  percentage?: string;
  /** Selects the list of the counted assets, which the row opens. */
  filter: AssetListFilter;
}

export function CountRow({ label, icon, tone, count, percentage, filter }: Props): ReactElement {
  const navigation = useRootNavigation();
  const isLargeText = useIsLargeText();

  return (
    <Touchable
      role="button"
      aria-label={`${label}: ${formatCount(count, 'asset')}`}
      onPress={() => navigation.navigate('AssetList', { filter })}
      style={styles.row}
    >
      <IconTile icon={icon} tone={tone} size={30} />
      <ThemedText variant="bodyStrong" style={styles.label}>
        {label}
      </ThemedText>
      <ThemedText style={styles.count}>{formatNumber(count)}</ThemedText>
      {percentage !== undefined && !isLargeText && (
        <ThemedText variant="caption" color="textMuted" style={styles.percentage}>
          {percentage}
        </ThemedText>
      )}
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 6,
  },
  label: { flex: 1, fontSize: 14 },
  count: { fontFamily: fonts.extraBold },
  percentage: { minWidth: 34, textAlign: 'right' },
});
