import { screen } from '@testing-library/react-native';

import { setConnected } from '../../support/deviceEvents';
import { pressButton } from '../../support/userActions';
import { openScan, submitCode } from './scanActions';

async function openCodeEntry() {
  const dependencies = await openScan({ camera: { isGranted: false } });
  await pressButton('Type a code');
  return dependencies;
}

it('opens the asset for a typed serial with the camera denied', async () => {
  await openCodeEntry();

  await submitCode('SN-0042');

  expect(screen.getByRole('heading', { name: 'MacBook Pro 14' })).toBeOnTheScreen();
});

it('shows a miss without a modal, which would take the focus from the field', async () => {
  await openCodeEntry();

  await submitCode('XYZ-9');

  expect(screen.getByText('No asset for code XYZ-9')).toBeOnTheScreen();
  expect(screen.queryByTestId('modal')).toBeNull();
});

it('ignores an empty line', async () => {
  const { apiClient } = await openCodeEntry();

  await submitCode(' ');

  expect(apiClient.getRequests('lookUpAssets')).toEqual([]);
});

it('refuses a lookup offline, and does not send it on reconnect', async () => {
  const { apiClient, network } = await openCodeEntry();
  await setConnected(network, false);

  await submitCode('AST-0001');
  await setConnected(network, true);

  expect(screen.getByRole('heading', { name: 'Internet connection required.' })).toBeOnTheScreen();
  expect(apiClient.getRequests('lookUpAssets')).toEqual([]);
});
