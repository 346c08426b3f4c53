import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakeDependencies } from '../fakes/createFakeDependencies';
import { decodeValue, setConnected } from '../support/deviceEvents';
import { renderApp, renderSignedInApp } from '../support/renderApp';
import { openTab, pressButton, searchForTerm } from '../support/userActions';

const BANNER_TEXT = 'Internet connection required.';

function startOffline() {
  const dependencies = createFakeDependencies();
  dependencies.network.setConnected(false);
  return renderSignedInApp(dependencies);
}

describe('the banner', () => {
  it.each(['Dashboard', 'Search', 'Scan', 'Labels', 'Profile'])('appears on %s', async tab => {
    await startOffline();

    await openTab(tab);

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  it.each([
    ['Asset Detail', 'AST-0001'],
    ['Asset List', 'In use: 1 asset'],
  ])('appears on %s', async (_screenName, buttonName) => {
    const { network } = await renderSignedInApp();
    await pressButton(buttonName);

    await setConnected(network, false);

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  it('appears on Sign-in, whose button it disables', async () => {
    const { network } = await renderApp();

    await setConnected(network, false);

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });

  it('is announced', async () => {
    const { network } = await renderSignedInApp();
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await setConnected(network, false);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(BANNER_TEXT);
  });

  it('disappears on reconnect', async () => {
    const { network } = await startOffline();

    await setConnected(network, true);

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });
});

it('keeps loaded content on screen, dimmed', async () => {
  const { network } = await renderSignedInApp();

  await setConnected(network, false);

  const dimmer = screen.getByTestId('offline-dimmer');
  expect(dimmer).toContainElement(screen.getByText('MacBook Pro 14'));
  expect(dimmer).toHaveStyle({ opacity: 0.55 });
});

it('sends no request on a cold start, a search or a scan', async () => {
  const { apiClient, camera } = await startOffline();

  await openTab('Search');
  await searchForTerm('dell');
  await openTab('Scan');
  await decodeValue(camera, 'AST-0001');

  expect(apiClient.requests).toEqual([]);
});

it('loads Dashboard on reconnect after a cold start', async () => {
  const { network } = await startOffline();

  await setConnected(network, true);

  expect(screen.getByTestId('total-count')).toHaveTextContent('3');
});

it('runs a search typed offline on reconnect', async () => {
  const { network } = await startOffline();
  await openTab('Search');
  await searchForTerm('dell');

  await setConnected(network, true);

  expect(screen.getByText('Dell Latitude 5440')).toBeOnTheScreen();
});

it('signs out', async () => {
  await startOffline();
  await openTab('Profile');

  await pressButton('Sign out');

  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
});
