import { Appearance } from 'react-native';

import type { SystemAppearance } from '../device/SystemAppearance';

export const nativeSystemAppearance: SystemAppearance = {
  applyTheme: theme => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
