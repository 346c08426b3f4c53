import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';

import { usePalette } from '../../context/ThemeContext';
import type { IconName } from '../../types/icon';

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control or text beside an icon carries its meaning for screen readers. */
export function Icon({ name, size = 20, color }: Props): ReactElement {
  const palette = usePalette();

  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={color ?? palette.textMuted} />
  );
}
