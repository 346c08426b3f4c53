import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { createFakeDependencies } from '../fakes/createFakeDependencies';
import { buildAssets } from '../fakes/records';
import { flushUpdates } from '../support/clock';
import { setConnected } from '../support/deviceEvents';
import { renderSignedInApp } from '../support/renderApp';
import { openTab, pressButton, pressControl, searchForTerm } from '../support/userActions';

async function openList(assetCount: number) {
  const dependencies = createFakeDependencies({ assets: buildAssets(assetCount) });
  await renderSignedInApp(dependencies);
  await pressButton(/^In use:/);
  return dependencies;
}

async function startSelecting(assetCount: number) {
  const dependencies = await openList(assetCount);
  await pressButton('Select assets');
  return dependencies;
}

it('selects a row on a long press', async () => {
  await openList(3);

  fireEvent(screen.getByRole('button', { name: 'AST-0002' }), 'longPress');

  expect(screen.getByRole('checkbox', { name: 'AST-0002' })).toBeChecked();
});

it('deselects a row on a second tap', async () => {
  await startSelecting(3);
  await pressControl('checkbox', 'AST-0002');

  await pressControl('checkbox', 'AST-0002');

  expect(screen.getByText('0 selected')).toBeOnTheScreen();
});

it('disables Label while nothing is selected', async () => {
  await startSelecting(3);

  expect(screen.getByRole('button', { name: 'Label' })).toBeDisabled();
});

it('opens Label Preview with the selection', async () => {
  await startSelecting(3);
  await pressButton('Select all');

  await pressButton('Label');

  expect(screen.getByRole('heading', { name: 'Label Preview' })).toBeOnTheScreen();
  expect(screen.getByText('3 assets')).toBeOnTheScreen();
});

it('keeps the selection from one search to the next', async () => {
  await renderSignedInApp();
  await openTab('Search');
  await searchForTerm('dell');
  await pressButton('Select assets');
  await pressButton('Select all');

  await searchForTerm('fluke');
  await pressButton('Select all');

  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

it('stops selecting on the Android back button', async () => {
  await openList(3);
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressButton('Select assets');
  platform.restore();

  act(() => void addBackListener.mock.lastCall?.[1]());
  await flushUpdates();

  expect(screen.getByRole('button', { name: 'Select assets' })).toBeOnTheScreen();
});

describe('Select all', () => {
  it('includes the pages that are not loaded yet', async () => {
    await startSelecting(60);

    await pressButton('Select all');

    expect(screen.getByText('60 selected')).toBeOnTheScreen();
  });

  it('stops at the 500 labels of one print job, and says so', async () => {
    await startSelecting(501);

    await pressButton('Select all');

    expect(screen.getByText('500 selected')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/The first 500 are selected/);
  });

  it('selects nothing when the remaining pages cannot be loaded offline', async () => {
    const { network } = await startSelecting(60);
    await setConnected(network, false);

    await pressButton('Select all');

    expect(screen.getByText('0 selected')).toBeOnTheScreen();
  });
});
