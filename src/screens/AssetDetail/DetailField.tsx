import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/ui/Icon';
import { ThemedText } from '../../components/ui/ThemedText';
import { Touchable } from '../../components/ui/Touchable';
import { MISSING_VALUE } from '../../constants/messages';
import { usePalette } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import type { IconName } from '../../types/icon';

/** A longer value would wrap to three lines or more in half a card. */
const MAX_HALF_WIDTH_LENGTH = 30;

export interface FieldProps {
  label: string;
  value: string | null;
}

interface FieldAction {
  role: 'button' | 'link';
  icon: IconName;
  /** What a press does, for screen readers. */
  label: string;
  onPress: (value: string) => void;
}

interface Props extends FieldProps {
  variant?: 'body' | 'code';
  action?: FieldAction;
}

export function DetailField({ label, value, variant = 'body', action }: Props): ReactElement {
  const linkColor = usePalette().tones.navy.text;
  const isFullWidth = useIsLargeText() || (value ?? '').length > MAX_HALF_WIDTH_LENGTH;
  const style = [styles.field, isFullWidth && styles.fullWidth];
  const caption = (
    <ThemedText variant="small" color="textMuted">
      {label}
    </ThemedText>
  );

  if (value === null || action === undefined) {
    return (
      <View accessible role="group" aria-label={`${label}: ${value ?? 'none'}`} style={style}>
        {caption}
        <ThemedText color={value === null ? 'textMuted' : 'text'}>
          {value ?? MISSING_VALUE}
        </ThemedText>
      </View>
    );
  }

  return (
    <Touchable
      role={action.role}
      aria-label={`${label}: ${value}. ${action.label}`}
      onPress={() => action.onPress(value)}
      style={style}
    >
      {caption}
      <View style={styles.valueRow}>
        <ThemedText
          variant={variant}
          style={[styles.value, action.role === 'link' && { color: linkColor }]}
        >
          {value}
        </ThemedText>
        <Icon name={action.icon} size={16} color={linkColor} />
      </View>
    </Touchable>
  );
}

export function FieldRow({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  // The negative margin offsets the padding that makes each field a full touch target.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginVertical: -spacing.xs },
  field: {
    flexGrow: 1,
    flexBasis: '34%',
    minHeight: MIN_TOUCH_SIZE,
    gap: 3,
    paddingVertical: spacing.xs,
  },
  fullWidth: { flexBasis: '100%' },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  value: { flexShrink: 1 },
});
