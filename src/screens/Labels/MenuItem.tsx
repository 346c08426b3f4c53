import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile } from '../../components/ui/IconTile';
import { ThemedText } from '../../components/ui/ThemedText';
import { Touchable } from '../../components/ui/Touchable';
import { usePalette } from '../../context/ThemeContext';
import { spacing } from '../../theme/metrics';
import type { IconName } from '../../types/icon';

interface Props {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export function MenuItem({ icon, label, isDestructive = false, onPress }: Props): ReactElement {
  const palette = usePalette();
  const color = isDestructive ? palette.tones.red.text : palette.text;

  return (
    <Touchable role="button" aria-label={label} onPress={onPress} style={styles.item}>
      <IconTile icon={icon} tone={isDestructive ? 'red' : 'navy'} />
      <ThemedText variant="bodyStrong" style={[styles.label, { color }]}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  label: { flex: 1 },
});
