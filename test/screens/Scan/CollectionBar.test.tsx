import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/clock';
import { decodeValue } from '../../support/deviceEvents';
import { pressButton, pressControl } from '../../support/userActions';
import { openScan, submitCode } from './scanActions';

async function scanSeveral(...values: string[]) {
  const dependencies = await openScan();
  await pressControl('radio', 'Several');
  for (const value of values) {
    await decodeValue(dependencies.camera, value);
  }
  return dependencies;
}

it('counts scanned assets without leaving the camera', async () => {
  await scanSeveral('AST-0001', 'AST-0002');

  expect(screen.getByRole('button', { name: 'Review 2 assets' })).toBeOnTheScreen();
});

it('counts an asset once when its code and its serial are both scanned', async () => {
  await scanSeveral('AST-0001', 'SN-0042');

  expect(screen.getByText('1 asset')).toBeOnTheScreen();
  expect(screen.getByText('AST-0001 is already in the list.')).toBeOnTheScreen();
});

it('collects every code from a keyboard scanner that is faster than the server', async () => {
  const { apiClient } = await scanSeveral();
  await pressButton('Type a code');
  apiClient.setFault('lookUpAssets', { delayMs: 1000 });

  await submitCode('AST-0001');
  await submitCode('AST-0002');
  await submitCode('AST-0001');
  await advanceTime(1000);

  expect(screen.getByText('2 assets')).toBeOnTheScreen();
});

it.each([
  ['Remove AST-0001', '1 asset'],
  ['Remove all', '0 assets'],
])('%j leaves %s of two', async (buttonName, expectedCount) => {
  await scanSeveral('AST-0001', 'AST-0002');
  await pressButton('Review 2 assets');

  await pressButton(buttonName);

  expect(screen.getByText(expectedCount)).toBeOnTheScreen();
});

it('opens Label Preview with the collected assets', async () => {
  await scanSeveral('AST-0001', 'AST-0002');

  await pressButton('Label');

  expect(screen.getByRole('heading', { name: 'Label Preview' })).toBeOnTheScreen();
  expect(screen.getByText('2 assets')).toBeOnTheScreen();
});
