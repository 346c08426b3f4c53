import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { usePalette } from '../../context/ThemeContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { radii, spacing } from '../../theme/metrics';
import { fixedColors, type Palette } from '../../theme/palette';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: 'primary' | 'secondary' | 'destructive';
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isBusy = false,
  isDisabled = false,
  style,
}: Props): ReactElement {
  const palette = usePalette();
  const styles = useThemedStyles(createStyles);
  const color = {
    primary: fixedColors.onDark,
    secondary: palette.text,
    destructive: palette.tones.red.text,
  }[variant];

  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, variant === 'primary' ? styles.filled : styles.outlined, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {!isBusy && icon && <Icon name={icon} color={color} />}
      <ThemedText variant="button" style={[styles.label, { color }]}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    button: {
      minHeight: 50,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radii.control,
      borderWidth: 1,
    },
    filled: { backgroundColor: fixedColors.brand, borderColor: fixedColors.brand },
    outlined: { backgroundColor: palette.card, borderColor: palette.outline },
    label: { flexShrink: 1, textAlign: 'center' },
  });
