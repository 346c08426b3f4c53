import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { resolveServerUrl } from '../domain/serverAddress';
import type { AppDependencies } from '../services/AppDependencies';
import type { Session } from '../services/auth/Session';
import { restoreSession } from '../services/auth/sessionFactory';
import { loadSettings } from '../services/storage/settingsRepository';
import type { Settings } from '../types/settings';

interface StartupState {
  settings: Settings;
  session: Session | null;
}

/** Null until the theme, the token and the connection state of the first screen are known. */
export function useStartupState(dependencies: AppDependencies): StartupState | null {
  const [startupState, setStartupState] = useState<StartupState | null>(null);

  useEffect(() => {
    void loadStartupState(dependencies).then(setStartupState);
  }, [dependencies]);

  return startupState;
}

async function loadStartupState(dependencies: AppDependencies): Promise<StartupState> {
  const [settings, isConnected] = await Promise.all([
    loadSettings(dependencies.keyValueStorage),
    dependencies.network.isConnected(),
  ]);
  onlineManager.setOnline(isConnected);

  const serverUrl = resolveServerUrl(dependencies.serverConfig, settings);
  const session = serverUrl === null ? null : await restoreSession(dependencies, serverUrl);
  return { settings, session };
}
