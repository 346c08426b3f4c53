import type { ReactElement } from 'react';

import { OrganisationHeader } from '../../components/header/OrganisationHeader';
import { StateMessage } from '../../components/states/StateMessage';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { TextButton } from '../../components/ui/TextButton';
import { useDependencies } from '../../context/DependenciesContext';
import { useShowToast } from '../../context/ToastContext';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { CameraProblem } from './useCameraAccess';

const MESSAGES: Record<CameraProblem, { title: string; description: string }> = {
  denied: {
    title: 'Camera access is off',
    description:
      'Tagbeam uses the camera only to read barcodes and QR codes. You can still find any asset by typing.',
  },
  missing: {
    title: 'No camera found',
    description: 'You can still find any asset by typing, or with a keyboard scanner.',
  },
  failed: {
    title: 'The camera has stopped',
    description: 'Another app may be using it. You can still find any asset by typing.',
  },
};

interface Props {
  problem: CameraProblem;
  onRetry: () => void;
  onTypeCode: () => void;
}

export function CameraUnavailable({ problem, onRetry, onTypeCode }: Props): ReactElement {
  const { appLauncher } = useDependencies();
  const navigation = useRootNavigation();
  const showToast = useShowToast();

  function openSettings(): void {
    appLauncher.openSettings().catch(() => {
      showToast({ kind: 'error', message: 'Open your phone’s Settings and allow the camera.' });
    });
  }

  return (
    <Screen header={<OrganisationHeader title="Scan" />}>
      <StateMessage icon="camera-off-outline" {...MESSAGES[problem]}>
        {problem === 'denied' && (
          <Button icon="cog-outline" label="Open settings" onPress={openSettings} />
        )}
        {problem !== 'denied' && <Button icon="refresh" label="Retry" onPress={onRetry} />}
        <Button
          variant="secondary"
          icon="magnify"
          label="Use manual search"
          onPress={() => navigation.navigate('Tabs', { screen: 'Search' })}
        />
        <TextButton label="Type a code" onPress={onTypeCode} />
      </StateMessage>
    </Screen>
  );
}
