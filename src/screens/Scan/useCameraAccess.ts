import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { useDependencies } from '../../context/DependenciesContext';
import { subscribeToAppState } from '../../hooks/useIsInForeground';
import type { CameraFailure } from '../../services/device/Camera';

export type CameraProblem = 'denied' | CameraFailure;

interface CameraAccess {
  isGranted: boolean;
  problem: CameraProblem | null;
  setFailure: (failure: CameraFailure | null) => void;
}

export function useCameraAccess(): CameraAccess {
  const { camera } = useDependencies();
  const isFocused = useIsFocused();
  const [hasRequested, setHasRequested] = useState(false);
  const [failure, setFailure] = useState<CameraFailure | null>(null);

  // Read again on returning to the app, because the user can grant it in Settings.
  const isGranted = useSyncExternalStore(subscribeToAppState, camera.hasPermission);

  // Android reports "denied" before the first request, so a denial counts only after one.
  useEffect(() => {
    if (isFocused && !camera.hasPermission()) {
      camera
        .requestPermission()
        .catch((error: unknown) => console.error('Failed to request camera permission', error))
        .finally(() => setHasRequested(true));
    }
  }, [camera, isFocused]);

  return { isGranted, problem: hasRequested && !isGranted ? 'denied' : failure, setFailure };
}
