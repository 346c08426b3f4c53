import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { STATUS_APPEARANCES } from '../../constants/assetStatuses';
import { usePalette } from '../../context/ThemeContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { radii, shadows, spacing } from '../../theme/metrics';
import { accentColors, type Palette } from '../../theme/palette';
import type { Asset, MatchedField } from '../../types/api';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import { AssetRowDetail, type DetailKind } from './AssetRowDetail';
import { HighlightedText } from './HighlightedText';
import { StatusBadge } from './StatusBadge';

interface Props {
  asset: Asset;
  /** The lines under the name. Matched fields add their own. */
  details: readonly DetailKind[];
  searchTerm?: string;
  matchedFields?: MatchedField[];
  /** Undefined unless the list is in selection mode. */
  isSelected?: boolean;
  onPress: (asset: Asset) => void;
  onLongPress?: (asset: Asset) => void;
}

export const AssetRow = memo(function AssetRow({
  asset,
  details,
  searchTerm,
  matchedFields = [],
  isSelected,
  onPress,
  onLongPress,
}: Props): ReactElement {
  const styles = useThemedStyles(createStyles);
  const stripeColor = accentColors[STATUS_APPEARANCES[asset.status].tone];

  function getHighlightTerm(field: MatchedField | DetailKind): string | undefined {
    return matchedFields.some(matchedField => matchedField === field) ? searchTerm : undefined;
  }

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => onPress(asset)}
      onLongPress={onLongPress && (() => onLongPress(asset))}
      style={styles.row}
    >
      <View style={styles.clip}>
        <View style={[styles.stripe, { backgroundColor: stripeColor }]} />
        {isSelected !== undefined && <CheckMark isChecked={isSelected} />}
        <View style={styles.content}>
          <View style={styles.firstLine}>
            <ThemedText variant="code" style={styles.code}>
              <HighlightedText text={asset.code} term={getHighlightTerm('code')} />
            </ThemedText>
            <StatusBadge status={asset.status} />
          </View>
          <ThemedText variant="heading" numberOfLines={2}>
            <HighlightedText text={asset.name} term={getHighlightTerm('name')} />
          </ThemedText>
          {selectDetails(details, matchedFields).map(kind => (
            <AssetRowDetail
              key={kind}
              asset={asset}
              kind={kind}
              highlightTerm={getHighlightTerm(kind)}
            />
          ))}
        </View>
      </View>
    </Touchable>
  );
});

/** A serial tells identical items apart by itself; a brand or a model does not. */
function selectDetails(details: Props['details'], matchedFields: MatchedField[]): DetailKind[] {
  const matchedDetails = matchedFields.filter(field => field !== 'code' && field !== 'name');
  return matchedDetails.includes('serial') ? matchedDetails : [...matchedDetails, ...details];
}

function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const palette = usePalette();

  return isChecked ? (
    <Icon name="check-circle" size={24} color={palette.tones.red.text} />
  ) : (
    <Icon name="circle-outline" size={24} color={palette.inputBorder} />
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { borderRadius: radii.row, backgroundColor: palette.card, boxShadow: shadows.card },
    // A separate view, because clipping removes the shadow on iOS.
    clip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      borderRadius: radii.row,
      overflow: 'hidden',
    },
    stripe: { width: 5, alignSelf: 'stretch' },
    content: { flex: 1, gap: spacing.xs, paddingVertical: 11, paddingRight: spacing.md },
    firstLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.xs,
    },
    code: { flexShrink: 1, color: palette.tones.navy.text },
  });
