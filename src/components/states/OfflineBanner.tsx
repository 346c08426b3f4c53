import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OFFLINE_MESSAGE } from '../../constants/messages';
import { usePalette } from '../../context/ThemeContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';

export function OfflineBanner(): ReactElement | null {
  const colors = usePalette().tones.amber;
  const isOnline = useIsOnline();

  if (isOnline) {
    return null;
  }

  return (
    <View style={[styles.banner, { backgroundColor: colors.tint }]}>
      <Icon name="wifi-off" size={17} color={colors.text} />
      <ThemedText
        role="alert"
        variant="label"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={{ color: colors.text }}
      >
        {OFFLINE_MESSAGE}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
