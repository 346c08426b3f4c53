import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { usePalette } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';
import { TextButton } from './TextButton';
import { ThemedText } from './ThemedText';

type NoticeKind = 'info' | 'warning' | 'error';

const APPEARANCES: Record<NoticeKind, { icon: IconName; tone: Tone }> = {
  info: { icon: 'information-outline', tone: 'blue' },
  warning: { icon: 'alert-outline', tone: 'amber' },
  error: { icon: 'alert-circle-outline', tone: 'red' },
};

interface Props {
  kind: NoticeKind;
  message: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** An inline message beside content that stays on screen. */
export function Notice({ kind, message, action, style }: Props): ReactElement {
  const { icon, tone } = APPEARANCES[kind];
  const colors = usePalette().tones[tone];
  useAnnouncement(message);

  return (
    <View style={[styles.notice, { backgroundColor: colors.tint }, style]}>
      <Icon name={icon} color={colors.text} />
      <ThemedText role="alert" variant="label" style={[styles.message, { color: colors.text }]}>
        {message}
      </ThemedText>
      {action && <TextButton label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: 14 },
});
