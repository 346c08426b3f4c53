import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '../../context/ThemeContext';

export function Divider(): ReactElement {
  const palette = usePalette();

  return <View style={{ height: 1, backgroundColor: palette.divider }} />;
}
