import { type ReactElement, useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Toast, useLatestToast } from '../../context/ToastContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePresenceAnimation } from '../../hooks/usePresenceAnimation';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { radii, shadows, spacing } from '../../theme/metrics';
import type { Palette, Tone } from '../../theme/palette';
import type { IconName } from '../../types/icon';
import { IconTile } from './IconTile';
import { ThemedText } from './ThemedText';

const APPEARANCES: Record<Toast['kind'], { icon: IconName; tone: Tone; durationMs: number }> = {
  success: { icon: 'check', tone: 'green', durationMs: 2000 },
  info: { icon: 'information-outline', tone: 'blue', durationMs: 3500 },
  error: { icon: 'alert-circle-outline', tone: 'red', durationMs: 5000 },
};

export function ToastHost(): ReactElement | null {
  const styles = useThemedStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const toast = useLatestToast();
  const [expiredToast, setExpiredToast] = useState<Toast | null>(null);

  const isVisible = toast !== null && toast !== expiredToast;
  const { isMounted, opacity, translateY } = usePresenceAnimation(isVisible, -spacing.lg);
  useAnnouncement(isVisible ? toast.message : null);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    const timer = setTimeout(() => setExpiredToast(toast), APPEARANCES[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (toast === null || !isMounted) {
    return null;
  }

  const { icon, tone } = APPEARANCES[toast.kind];
  return (
    <Animated.View style={[styles.host, { top, opacity, transform: [{ translateY }] }]}>
      <View style={styles.toast}>
        <IconTile icon={icon} tone={tone} size={28} />
        <ThemedText role="alert" variant="label" style={styles.message}>
          {toast.message}
        </ThemedText>
      </View>
    </Animated.View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    host: {
      position: 'absolute',
      left: spacing.md,
      right: spacing.md,
      alignItems: 'center',
      pointerEvents: 'none',
    },
    toast: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      padding: spacing.sm,
      paddingRight: spacing.lg,
      borderRadius: radii.row,
      borderWidth: 1,
      borderColor: palette.outline,
      backgroundColor: palette.card,
      boxShadow: shadows.floating,
    },
    message: { flexShrink: 1, fontSize: 14 },
  });
