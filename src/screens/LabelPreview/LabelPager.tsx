import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/ui/IconButton';
import { ThemedText } from '../../components/ui/ThemedText';
import { usePalette } from '../../context/ThemeContext';
import { radii } from '../../theme/metrics';

interface Props {
  index: number;
  count: number;
  onChange: (index: number) => void;
}

export function LabelPager({ index, count, onChange }: Props): ReactElement {
  const palette = usePalette();

  return (
    <View style={[styles.pager, { backgroundColor: palette.card }]}>
      <IconButton
        icon="chevron-left"
        label="Previous label"
        color={palette.text}
        onPress={() => onChange((index + count - 1) % count)}
      />
      <ThemedText variant="label" aria-live="polite" style={styles.position}>
        {index + 1} of {count}
      </ThemedText>
      <IconButton
        icon="chevron-right"
        label="Next label"
        color={palette.text}
        onPress={() => onChange((index + 1) % count)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.pill },
  position: { minWidth: 72, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
