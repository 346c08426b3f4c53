import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useDependencies } from '../../context/DependenciesContext';
import { usePalette } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';
import { IconButton } from '../ui/IconButton';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

/** A labelled row with buttons that decrease and increase a number. */
export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
}: Props): ReactElement {
  const { haptics } = useDependencies();
  const palette = usePalette();

  function changeValue(delta: number): void {
    // Rounding removes the binary error of a sum such as 1.1 + 0.1.
    const roundedValue = Number((value + delta).toFixed(2));
    const nextValue = Math.min(Math.max(roundedValue, min), max);

    haptics.playFeedback('selection');
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
    onChange(nextValue);
  }

  return (
    <View role="group" aria-label={label} style={styles.row}>
      <ThemedText variant="bodyStrong">{label}</ThemedText>
      <View style={[styles.control, { backgroundColor: palette.inset }]}>
        <IconButton
          icon="minus"
          label={`Decrease ${label.toLowerCase()}`}
          color={palette.text}
          isDisabled={value <= min}
          onPress={() => changeValue(-step)}
        />
        <ThemedText variant="heading" style={styles.value}>
          {formatValue(value)}
        </ThemedText>
        <IconButton
          icon="plus"
          label={`Increase ${label.toLowerCase()}`}
          color={palette.text}
          isDisabled={value >= max}
          onPress={() => changeValue(step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  control: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.control },
  value: { minWidth: 24, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
