import type { Camera } from '../../../../src/services/device/Camera';
import { simulator } from '../../simulator/simulator';
import { CameraView } from './CameraView';
import { isWebcamDenied } from './webcam';

function hasPermission(): boolean {
  return simulator.getState().cameraPermission === 'granted';
}

async function requestPermission(): Promise<boolean> {
  if (simulator.getState().cameraPermission === 'prompt') {
    simulator.setState({ cameraPermission: (await isWebcamDenied()) ? 'denied' : 'granted' });
  }
  return hasPermission();
}

export function createCamera(): Camera {
  let previousPermission = simulator.getState().cameraPermission;

  // On a phone the permission changes in Settings, after which the app returns to the foreground.
  simulator.subscribe(() => {
    const { cameraPermission } = simulator.getState();
    if (cameraPermission !== previousPermission) {
      previousPermission = cameraPermission;
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });

  return { hasPermission, requestPermission, View: CameraView };
}
