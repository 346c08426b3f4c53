import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LabelLayout } from '../../domain/labels/labelLayout';
import { fixedColors } from '../../theme/palette';
import { LabelSvg } from './LabelSvg';

const LABEL_SHADOW = '0 0 0 1px rgba(15, 25, 35, 0.1), 0 2px 6px rgba(15, 25, 35, 0.14)';
const CORNER_RADIUS_RATIO = 0.05;

interface Props {
  layout: LabelLayout;
  maxHeight: number;
}

/** A label as it looks once printed, as large as its parent's width and `maxHeight` allow. */
export function LabelImage({ layout, maxHeight }: Props): ReactElement {
  const aspectRatio = layout.widthMm / layout.heightMm;
  const borderRadius = maxHeight * CORNER_RADIUS_RATIO * Math.min(aspectRatio, 1);
  const printedText = layout.textLines.map(line => line.text).join(', ');

  // Yoga derives an aspect ratio's height before it applies `maxWidth`, so they need two views.
  return (
    <View
      accessible
      role="img"
      aria-label={`Label: ${printedText}`}
      style={[styles.label, { borderRadius, maxWidth: maxHeight * aspectRatio }]}
    >
      <View style={[styles.clip, { borderRadius, aspectRatio }]}>
        <LabelSvg layout={layout} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { width: '100%', backgroundColor: fixedColors.labelPaper, boxShadow: LABEL_SHADOW },
  clip: { width: '100%', overflow: 'hidden' },
});
