import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { saveSettings } from '../services/storage/settingsRepository';
import type { Settings } from '../types/settings';
import { useDependencies } from './DependenciesContext';
import { useShowToast } from './ToastContext';
import { useRequiredContext } from './useRequiredContext';

interface SettingsContextValue {
  settings: Settings;
  /** Applies the changes at once and stores them; a failed save is reported in a toast. */
  updateSettings: (changes: Partial<Settings>) => void;
}

const SettingsContext = createContext<SettingsContextValue | null>(null);

interface Props extends PropsWithChildren {
  storedSettings: Settings;
}

export function SettingsProvider({ storedSettings, children }: Props): ReactElement {
  const { keyValueStorage } = useDependencies();
  const showToast = useShowToast();
  const [settings, setSettings] = useState(storedSettings);

  useEffect(() => {
    if (settings === storedSettings) {
      return;
    }
    saveSettings(keyValueStorage, settings).catch((error: unknown) => {
      console.error('Failed to save the settings', error);
      showToast({ kind: 'error', message: 'This setting could not be saved on your phone.' });
    });
  }, [keyValueStorage, settings, showToast, storedSettings]);

  const updateSettings = useCallback((changes: Partial<Settings>) => {
    setSettings(current => ({ ...current, ...changes }));
  }, []);

  const value = useMemo(() => ({ settings, updateSettings }), [settings, updateSettings]);

  return <SettingsContext value={value}>{children}</SettingsContext>;
}

export function useSettings(): SettingsContextValue {
  return useRequiredContext(SettingsContext, 'SettingsProvider');
}
