import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import { fixedColors, type Palette } from '../../theme/palette';
import { ThemedText } from '../ui/ThemedText';
import { Choice } from './Choice';

interface Props {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

/** The touch target extends 4 points above and below the pill, which also spaces wrapped rows. */
export function Chip(props: Props): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { label, isSelected } = props;

  return (
    <Choice {...props} style={styles.target}>
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <ThemedText variant="label" color="textSecondary" style={isSelected && styles.selectedText}>
          {label}
        </ThemedText>
      </View>
    </Choice>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    target: { paddingVertical: spacing.xs },
    pill: {
      minWidth: MIN_TOUCH_SIZE,
      minHeight: MIN_TOUCH_SIZE - 2 * spacing.xs,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 10,
      paddingVertical: spacing.xs,
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: palette.outline,
      backgroundColor: palette.card,
    },
    selectedPill: { borderColor: fixedColors.brand, backgroundColor: fixedColors.brand },
    selectedText: { color: fixedColors.onDark },
  });
