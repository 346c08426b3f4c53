import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LabelBackdrop } from '../../components/labels/LabelBackdrop';
import { LabelImage } from '../../components/labels/LabelImage';
import { TextFitNotice } from '../../components/labels/LabelNotices';
import { Badge } from '../../components/ui/Badge';
import { Icon } from '../../components/ui/Icon';
import { ThemedText } from '../../components/ui/ThemedText';
import { formatSize, type Margins } from '../../domain/labels/geometry';
import type { LabelContent } from '../../domain/labels/labelContent';
import { createLabelLayout, type LabelLayout } from '../../domain/labels/labelLayout';
import { canEncode } from '../../domain/labels/scannability';
import type { LabelDesign } from '../../domain/templates/labelTemplate';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { radii, spacing } from '../../theme/metrics';
import type { Palette } from '../../theme/palette';

const WINDOW_HEIGHT_SHARE = 0.28;

interface Props extends PropsWithChildren {
  design: LabelDesign;
  content: LabelContent;
  margins: Margins;
}

function ScannabilityBadge({ layout }: { layout: LabelLayout | null }): ReactElement {
  if (!layout) {
    return <Badge tone="red" label="This label will not be printed" />;
  }
  if (!layout.isScannable) {
    return <Badge tone="amber" label="May not scan at this size" />;
  }
  return <Badge tone="green" label="Scans well at this size" />;
}

/** One label with its size and whether it scans. `children` appear below them. */
export function LabelViewer({ design, content, margins, children }: Props): ReactElement {
  const styles = useThemedStyles(createStyles);
  const maxHeight = useWindowDimensions().height * WINDOW_HEIGHT_SHARE;

  const layout = useMemo(
    () =>
      canEncode(design.codeType, content.code) ? createLabelLayout(design, content, margins) : null,
    [design, content, margins],
  );

  return (
    <>
      <LabelBackdrop style={styles.backdrop}>
        <View style={styles.sizeRow}>
          <View style={styles.rule} />
          <ThemedText variant="caption" color="textSecondary">
            {formatSize(design)}
          </ThemedText>
          <View style={styles.rule} />
        </View>

        {layout ? (
          <LabelImage layout={layout} maxHeight={maxHeight} />
        ) : (
          <View style={styles.refusedLabel}>
            <Icon name="barcode-off" size={36} />
            <ThemedText variant="code" color="textSecondary" style={styles.refusedCode}>
              {content.code}
            </ThemedText>
          </View>
        )}

        <ScannabilityBadge layout={layout} />
        {children}
      </LabelBackdrop>
      {layout && <TextFitNotice layout={layout} />}
    </>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    backdrop: {
      gap: spacing.md,
      paddingHorizontal: spacing.xl,
      paddingVertical: spacing.lg,
      borderRadius: radii.card,
    },
    sizeRow: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    rule: { flex: 1, height: 1, backgroundColor: palette.outline },
    refusedLabel: {
      minHeight: 124,
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      padding: spacing.lg,
      borderRadius: radii.control,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: palette.inputBorder,
      backgroundColor: palette.inset,
    },
    refusedCode: { maxWidth: '100%', textAlign: 'center' },
  });
