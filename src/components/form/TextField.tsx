import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { usePalette } from '../../context/ThemeContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { radii, spacing } from '../../theme/metrics';
import type { Palette } from '../../theme/palette';
import { textVariants } from '../../theme/typography';
import type { IconName } from '../../types/icon';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { FieldError } from './FieldError';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  icon?: IconName;
  /** A unit or a button at the end of the field. */
  accessory?: ReactNode;
  error?: string;
  /** Marks the field when its message is shown elsewhere, as under a row of fields. */
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  accessory,
  error,
  isInvalid = error !== undefined,
  ...inputProps
}: Props): ReactElement {
  const palette = usePalette();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  // Focus is navy, because a red border would read as an error.
  const accentColor = palette.tones[isInvalid ? 'red' : 'navy'].text;
  const borderColor = isFocused || isInvalid ? accentColor : palette.inputBorder;
  const focusRing = isFocused && { boxShadow: `0 0 0 1px ${accentColor}` };

  return (
    <View style={styles.field}>
      <ThemedText aria-hidden variant="label">
        {label}
      </ThemedText>
      <View style={[styles.box, { borderColor }, focusRing]}>
        {icon && <Icon name={icon} color={isFocused ? accentColor : undefined} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.textMuted}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
        {accessory}
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    field: { gap: spacing.sm },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingLeft: 14,
      paddingRight: spacing.xs,
      borderRadius: radii.control,
      borderWidth: 1,
      backgroundColor: palette.card,
    },
    input: {
      ...textVariants.body,
      flex: 1,
      minWidth: 0,
      minHeight: 48,
      paddingHorizontal: 0,
      paddingVertical: spacing.sm,
      color: palette.text,
    },
  });
