import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { LabelBackdrop } from '../../components/labels/LabelBackdrop';
import { LabelImage } from '../../components/labels/LabelImage';
import type { LabelLayout } from '../../domain/labels/labelLayout';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { spacing } from '../../theme/metrics';
import type { Palette } from '../../theme/palette';

const WINDOW_HEIGHT_SHARE = 0.135;

/** A shorter window has no space for the preview, the focused input and the keyboard together. */
const MIN_WINDOW_HEIGHT_WITH_KEYBOARD = 800;

interface Props {
  layout: LabelLayout;
}

export function LivePreview({ layout }: Props): ReactElement | null {
  const styles = useThemedStyles(createStyles);
  const { height: windowHeight } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible && windowHeight < MIN_WINDOW_HEIGHT_WITH_KEYBOARD) {
    return null;
  }

  const labelHeight = Math.round(windowHeight * WINDOW_HEIGHT_SHARE);
  return (
    <LabelBackdrop style={[styles.backdrop, { height: labelHeight + 2 * spacing.md }]}>
      <LabelImage layout={layout} maxHeight={labelHeight} />
    </LabelBackdrop>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    backdrop: {
      paddingHorizontal: spacing.lg,
      borderBottomWidth: 1,
      borderBottomColor: palette.outline,
    },
  });
