import type { ReactElement } from 'react';
import { Animated, type DimensionValue, StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette } from '../../context/ThemeContext';
import { useOscillation } from '../../hooks/useOscillation';
import { spacing } from '../../theme/metrics';

const PULSE_PERIOD_MS = 1400;

/** Pulses all the shapes inside it together, and reads as one "Loading" element. */
export function Skeleton({ style, children }: ViewProps): ReactElement {
  const opacity = useOscillation({ from: 1, to: 0.5, periodMs: PULSE_PERIOD_MS });

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[style, { opacity }]}>
      {children}
    </Animated.View>
  );
}

interface ShapeProps {
  width: DimensionValue;
  height?: number;
}

export function SkeletonShape({ width, height = 12 }: ShapeProps): ReactElement {
  const palette = usePalette();

  return <View style={{ width, height, borderRadius: 8, backgroundColor: palette.inset }} />;
}

/** A label above a value. */
export function SkeletonField(): ReactElement {
  return (
    <View style={styles.field}>
      <SkeletonShape width="40%" />
      <SkeletonShape width="75%" height={16} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, gap: spacing.sm },
});
