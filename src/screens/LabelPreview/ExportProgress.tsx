import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { ThemedText } from '../../components/ui/ThemedText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { radii, spacing } from '../../theme/metrics';
import { fixedColors, type Palette } from '../../theme/palette';

interface Props {
  capturedCount: number;
  totalCount: number;
  onCancel: () => void;
}

export function ExportProgress({ capturedCount, totalCount, onCancel }: Props): ReactElement {
  const styles = useThemedStyles(createStyles);
  useAnnouncement('Preparing labels');

  const status =
    capturedCount < totalCount ? `Preparing ${capturedCount + 1} of ${totalCount}` : 'Creating PDF';

  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label="Preparing labels"
        aria-valuemin={0}
        aria-valuemax={totalCount}
        aria-valuenow={capturedCount}
        style={styles.progress}
      >
        <ThemedText variant="label" style={styles.status}>
          {status}
        </ThemedText>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${(100 * capturedCount) / totalCount}%` }]} />
        </View>
      </View>
      <Button variant="secondary" label="Cancel" onPress={onCancel} />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    progress: { flex: 1, gap: spacing.sm },
    status: { fontVariant: ['tabular-nums'] },
    track: { borderRadius: radii.pill, backgroundColor: palette.inset },
    fill: { height: 8, borderRadius: radii.pill, backgroundColor: fixedColors.brand },
  });
