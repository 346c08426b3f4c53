import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildAsset } from '../../fakes/records';
import { advanceTime } from '../../support/clock';
import { decodeValue, setAppState } from '../../support/deviceEvents';
import { openTab, pressButton, pressControl, searchForTerm } from '../../support/userActions';
import { openScan } from './scanActions';

describe('one match', () => {
  it('reaches a complete Asset Detail with one request', async () => {
    const { apiClient, camera } = await openScan();
    const requestCount = apiClient.requests.length;

    await decodeValue(camera, 'AST-0001');

    expect(screen.getByText('Studio 2')).toBeOnTheScreen();
    expect(apiClient.requests.slice(requestCount)).toMatchObject([{ endpoint: 'lookUpAssets' }]);
  });

  it('plays a haptic', async () => {
    const { camera, haptics } = await openScan();

    await decodeValue(camera, 'AST-0001');

    expect(haptics.playFeedback).toHaveBeenCalledWith('success');
  });

  it('opens nothing when the user has left the tab meanwhile', async () => {
    const { apiClient, camera } = await openScan();
    apiClient.setFault('lookUpAssets', { delayMs: 3000 });
    await decodeValue(camera, 'AST-0001');

    await openTab('Profile');
    await advanceTime(3000);

    expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
  });
});

describe('several matches', () => {
  const assets = [
    buildAsset({ code: 'AST-0001', name: 'Laptop', serialNumber: 'SN-0042' }),
    buildAsset({ code: 'AST-0002', name: 'Dock', serialNumber: 'SN-0042', location: 'Store room' }),
  ];

  it('are listed with code, status, name and location', async () => {
    const { camera } = await openScan({ assets });

    await decodeValue(camera, 'SN-0042');

    expect(screen.getByRole('button', { name: 'AST-0002' })).toHaveTextContent(
      /In use.*Dock.*Store room/,
    );
  });

  it('open the asset that the user picks', async () => {
    const { camera } = await openScan({ assets });
    await decodeValue(camera, 'SN-0042');

    await pressButton('AST-0002');

    expect(screen.getByRole('heading', { name: 'Dock' })).toBeOnTheScreen();
  });
});

describe('no match', () => {
  it('names the scanned value', async () => {
    const { camera } = await openScan();

    await decodeValue(camera, 'XYZ-9\r\n');

    expect(screen.getByText('No asset for code XYZ-9')).toBeOnTheScreen();
  });

  it('is announced', async () => {
    const { camera } = await openScan();

    await decodeValue(camera, 'XYZ-9');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'No asset for code XYZ-9',
    );
  });

  it('offers a search of all fields with the value filled in', async () => {
    const { camera } = await openScan();
    await openTab('Search');
    await pressControl('radio', 'Brand');
    await searchForTerm('dell');
    await openTab('Scan');
    await decodeValue(camera, 'XYZ-9');

    await pressButton('Search instead');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('XYZ-9');
    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
  });

  it('lists a suggestion without opening it', async () => {
    const { camera } = await openScan({ assets: [buildAsset({ code: 'INV38260' })] });

    await decodeValue(camera, 'inv38260');

    expect(screen.getByText('No asset for code inv38260')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'INV38260' })).toBeOnTheScreen();
  });
});

describe('decodes', () => {
  it.each([
    [1000, 1],
    [2000, 2],
  ])('of one value %i ms apart send %i lookups', async (intervalMs, expectedCount) => {
    const { apiClient, camera } = await openScan();
    await decodeValue(camera, 'XYZ-9');
    await pressButton('Scan again');

    await advanceTime(intervalMs);
    await decodeValue(camera, 'XYZ-9');

    expect(apiClient.getRequests('lookUpAssets')).toHaveLength(expectedCount);
  });

  it.each([
    ['during a lookup', { delayMs: 5000 }],
    ['under a result sheet', {}],
  ])('are ignored %s', async (_situation, fault) => {
    const { apiClient, camera } = await openScan();
    apiClient.setFault('lookUpAssets', fault);
    await decodeValue(camera, 'XYZ-9');

    await decodeValue(camera, 'AST-0001');

    expect(apiClient.getRequests('lookUpAssets')).toHaveLength(1);
  });
});

describe('the camera', () => {
  it.each([
    ['on another tab', () => openTab('Search')],
    ['in the background', () => setAppState('background')],
  ])('stops %s', async (_situation, leaveScreen) => {
    const { camera } = await openScan();
    expect(camera.viewProps?.isActive).toBe(true);

    await leaveScreen();

    expect(camera.viewProps?.isActive).toBe(false);
  });

  it('turns the torch on', async () => {
    const { camera } = await openScan();

    await pressButton('Turn torch on');

    expect(camera.viewProps?.isTorchOn).toBe(true);
  });

  it('has no torch button on a device without a torch', async () => {
    await openScan({ camera: { hasTorch: false } });

    expect(screen.queryByRole('button', { name: /torch/ })).toBeNull();
  });
});
