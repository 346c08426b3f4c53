import { useMemo } from 'react';

import { usePalette } from '../context/ThemeContext';
import type { Palette } from '../theme/palette';

export function useThemedStyles<Styles>(createStyles: (palette: Palette) => Styles): Styles {
  const palette = usePalette();
  return useMemo(() => createStyles(palette), [createStyles, palette]);
}
