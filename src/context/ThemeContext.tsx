import { createContext, type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { type Palette, palettes } from '../theme/palette';
import { useDependencies } from './DependenciesContext';
import { useSettings } from './SettingsContext';
import { useRequiredContext } from './useRequiredContext';

const ThemeContext = createContext<Palette | null>(null);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { systemAppearance } = useDependencies();
  const { theme } = useSettings().settings;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    systemAppearance.applyTheme(theme);
  }, [systemAppearance, theme]);

  const palette = palettes[theme === 'system' ? systemScheme : theme];

  return <ThemeContext value={palette}>{children}</ThemeContext>;
}

export function usePalette(): Palette {
  return useRequiredContext(ThemeContext, 'ThemeProvider');
}
