import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../context/ThemeContext';
import { radii } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { ThemedText } from './ThemedText';

interface Props {
  label: string;
  tone: Tone;
  hasDot?: boolean;
}

export function Badge({ label, tone, hasDot = true }: Props): ReactElement {
  const colors = usePalette().tones[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors.tint }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: colors.text }]} />}
      <ThemedText variant="small" style={[styles.label, { color: colors.text }]}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.sheet,
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
