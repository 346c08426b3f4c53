import type { SearchField } from './api';

export type ThemePreference = 'system' | 'light' | 'dark';

export interface Settings {
  theme: ThemePreference;
  lastFieldFilter: SearchField;
  /** Null selects the built-in Basic template. */
  defaultTemplateId: string | null;
  /** Null until the user enters an address on Sign-in. */
  serverUrl: string | null;
  /** Null until the user chooses a paper on Label Preview. */
  paperId: string | null;
  printOffsetXMm: number;
  printOffsetYMm: number;
}
