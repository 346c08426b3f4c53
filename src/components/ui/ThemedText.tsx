import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { usePalette } from '../../context/ThemeContext';
import { type TextVariant, textVariants } from '../../theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: 'text' | 'textSecondary' | 'textMuted';
}

export function ThemedText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: Props): ReactElement {
  const palette = usePalette();

  return <Text style={[textVariants[variant], { color: palette[color] }, style]} {...textProps} />;
}
