import type { PropsWithChildren, ReactElement } from 'react';

import { AuthProvider } from '../context/AuthContext';
import { DependenciesContext } from '../context/DependenciesContext';
import { SettingsProvider } from '../context/SettingsContext';
import { TemplatesProvider } from '../context/TemplatesContext';
import { ThemeProvider } from '../context/ThemeContext';
import { ToastProvider } from '../context/ToastContext';
import type { AppDependencies } from '../services/AppDependencies';
import { useQueryManagers } from './useQueryManagers';
import { useStartupState } from './useStartupState';

interface Props extends PropsWithChildren {
  dependencies: AppDependencies;
}

export function AppProviders({ dependencies, children }: Props): ReactElement | null {
  useQueryManagers(dependencies.network);
  const startupState = useStartupState(dependencies);

  if (startupState === null) {
    return null;
  }

  return (
    <DependenciesContext value={dependencies}>
      <ToastProvider>
        <SettingsProvider storedSettings={startupState.settings}>
          <ThemeProvider>
            <TemplatesProvider>
              <AuthProvider restoredSession={startupState.session}>{children}</AuthProvider>
            </TemplatesProvider>
          </ThemeProvider>
        </SettingsProvider>
      </ToastProvider>
    </DependenciesContext>
  );
}
