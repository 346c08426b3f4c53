import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/ui/Icon';
import { ThemedText } from '../../components/ui/ThemedText';
import { Touchable } from '../../components/ui/Touchable';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import { fixedColors } from '../../theme/palette';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';

interface Props {
  onPress: () => void;
}

export function TypeCodeButton({ onPress }: Props): ReactElement {
  return (
    <Touchable role="button" aria-label="Type a code" onPress={onPress} style={styles.button}>
      <Icon name="keyboard-outline" size={18} color={fixedColors.onDark} />
      <ThemedText
        variant="label"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.text}
      >
        Type a code
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 18,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: fixedColors.onDarkOutline,
    backgroundColor: fixedColors.backdrop,
  },
  text: { color: fixedColors.onDark },
});
