import type { ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from './src/app/AppProviders';
import { AuthGate } from './src/app/AuthGate';
import { ErrorBoundary } from './src/app/ErrorBoundary';
import { ToastHost } from './src/components/ui/ToastHost';
import { OFFLINE_MESSAGE } from './src/constants/messages';
import { useAnnouncement } from './src/hooks/useAnnouncement';
import { useIsOnline } from './src/hooks/useIsOnline';
import type { AppDependencies } from './src/services/AppDependencies';
import { fixedColors } from './src/theme/palette';

interface Props {
  dependencies: AppDependencies;
}

export function App({ dependencies }: Props): ReactElement {
  // Announced here, once, because every mounted screen has its own banner.
  useAnnouncement(useIsOnline() ? null : OFFLINE_MESSAGE);

  return (
    <SafeAreaProvider style={styles.root}>
      <StatusBar barStyle="light-content" />
      <AppProviders dependencies={dependencies}>
        <ErrorBoundary>
          <AuthGate />
        </ErrorBoundary>
        <ToastHost />
      </AppProviders>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  // The launch screen's colour, which stays until the stored settings have loaded.
  root: { backgroundColor: fixedColors.headerStart },
});
