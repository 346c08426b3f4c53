import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { radii, shadows, spacing } from '../../theme/metrics';
import type { Palette } from '../../theme/palette';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useThemedStyles(createStyles);

  return <View style={[styles.card, style]} {...viewProps} />;
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      padding: spacing.lg,
      borderRadius: radii.card,
      backgroundColor: palette.card,
      boxShadow: shadows.card,
    },
  });
