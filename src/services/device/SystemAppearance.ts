import type { ThemePreference } from '../../types/settings';

export interface SystemAppearance {
  /** Applies the theme to system UI, such as the keyboard, share sheet and print dialog. */
  applyTheme: (theme: ThemePreference) => void;
}
