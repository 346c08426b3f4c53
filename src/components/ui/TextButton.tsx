import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import type { Palette } from '../../theme/palette';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
}

export function TextButton({ label, onPress }: Props): ReactElement {
  const styles = useThemedStyles(createStyles);

  return (
    <Touchable role="button" onPress={() => onPress()} style={styles.button}>
      <ThemedText variant="heading" style={styles.label}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    button: {
      minWidth: MIN_TOUCH_SIZE,
      minHeight: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.sm,
    },
    label: { fontSize: 14, color: palette.tones.red.text },
  });
