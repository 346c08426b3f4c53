import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radii, spacing } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';
import { TextButton } from './TextButton';
import { ThemedText } from './ThemedText';

/** A longer message would be squeezed by a button beside it. */
const MAX_INLINE_MESSAGE_LENGTH = 60;

type NoticeKind = 'info' | 'warning' | 'error';

const APPEARANCES: Record<NoticeKind, { icon: IconName; tone: Tone }> = {
  info: { icon: 'information-outline', tone: 'blue' },
  warning: { icon: 'alert-outline', tone: 'amber' },
  error: { icon: 'alert-circle-outline', tone: 'red' },
};

interface Props {
  kind: NoticeKind;
  message: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

/** An inline message beside content that stays on screen. */
export function Notice({ kind, message, detail, action }: Props): ReactElement {
  const { icon, tone } = APPEARANCES[kind];
  const colors = usePalette().tones[tone];
  const isActionBelow = useIsLargeText() || message.length > MAX_INLINE_MESSAGE_LENGTH;
  const button = action && <TextButton label={action.label} onPress={action.onPress} />;
  useAnnouncement(message);

  return (
    <View style={[styles.notice, { backgroundColor: colors.tint }]}>
      <View style={styles.row}>
        <Icon name={icon} color={colors.text} />
        <View style={styles.texts}>
          <ThemedText role="alert" variant="label" style={{ color: colors.text }}>
            {message}
          </ThemedText>
          {detail !== undefined && (
            <ThemedText variant="caption" style={{ color: colors.text }}>
              {detail}
            </ThemedText>
          )}
        </View>
        {!isActionBelow && button}
      </View>
      {isActionBelow && button && <View style={styles.actionRow}>{button}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, borderRadius: radii.control },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: 2, paddingVertical: 14 },
  actionRow: { alignItems: 'flex-end', marginTop: -spacing.lg },
});
