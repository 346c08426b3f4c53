import { screen } from '@testing-library/react-native';

import { createFakeDependencies } from '../../fakes/createFakeDependencies';
import { setAppState } from '../../support/deviceEvents';
import { renderSignedInApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { openScan } from './scanActions';

it('does not ask for the camera before Scan is opened', async () => {
  const dependencies = createFakeDependencies();
  dependencies.camera.isGranted = false;

  await renderSignedInApp(dependencies);

  expect(dependencies.camera.requestPermission).not.toHaveBeenCalled();
});

it('says what the camera is for while the system prompt is open', async () => {
  await openScan({ camera: { isGranted: false, promptResult: new Promise(() => {}) } });

  expect(screen.getByText('Allow camera access to scan')).toBeOnTheScreen();
});

it('starts the camera when the user accepts the prompt', async () => {
  await openScan({ camera: { isGranted: false, promptResult: Promise.resolve(true) } });

  expect(screen.getByTestId('camera-view')).toBeOnTheScreen();
});

it('opens the system settings after a denial', async () => {
  const { appLauncher } = await openScan({ camera: { isGranted: false } });

  await pressButton('Open settings');

  expect(appLauncher.openSettings).toHaveBeenCalled();
});

it('starts the camera on return from Settings with the permission granted', async () => {
  const { camera } = await openScan({ camera: { isGranted: false } });
  await setAppState('background');
  camera.isGranted = true;

  await setAppState('active');

  expect(screen.getByTestId('camera-view')).toBeOnTheScreen();
});

it('does not prompt again when the prompt itself sends the app to the background', async () => {
  const { camera } = await openScan({ camera: { isGranted: false } });

  await setAppState('background');
  await setAppState('active');

  expect(camera.requestPermission).toHaveBeenCalledTimes(1);
});

it('offers manual search on a device without a camera', async () => {
  await openScan({ camera: { failure: 'missing' } });

  expect(screen.getByText('No camera found')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use manual search' })).toBeOnTheScreen();
});

it('restarts a camera that failed', async () => {
  const { camera } = await openScan({ camera: { failure: 'failed' } });
  camera.failure = null;

  await pressButton('Retry');

  expect(screen.getByTestId('camera-view')).toBeOnTheScreen();
});
