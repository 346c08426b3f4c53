import { screen } from '@testing-library/react-native';

import { createFakeDependencies, type FakeDependencies } from '../fakes/createFakeDependencies';
import type { Fault } from '../fakes/FakeApi';
import { captureConsoleErrors } from '../support/captureConsoleErrors';
import { advanceTime } from '../support/clock';
import { decodeValue } from '../support/deviceEvents';
import { renderSignedInApp } from '../support/renderApp';
import { openTab, pressButton, pullToRefresh, searchForTerm } from '../support/userActions';

const SLOW_TEXT = 'Service is slow, try again';

describe.each([
  { name: 'Dashboard', endpoint: 'getStats', content: 'Total assets', sendRequest: async () => {} },
  {
    name: 'Search',
    endpoint: 'searchAssets',
    content: 'Dell Latitude 5440',
    sendRequest: async () => {
      await openTab('Search');
      await searchForTerm('dell');
    },
  },
  {
    name: 'Scan',
    endpoint: 'lookUpAssets',
    content: 'Identity',
    sendRequest: async ({ camera }: FakeDependencies) => {
      await openTab('Scan');
      await decodeValue(camera, 'AST-0001');
    },
  },
  {
    name: 'Asset List',
    endpoint: 'listAssets',
    content: 'MacBook Pro 14',
    sendRequest: () => pressButton('In use: 1 asset'),
  },
  {
    name: 'Asset Detail',
    endpoint: 'getAsset',
    content: 'Identity',
    sendRequest: () => pressButton('AST-0001'),
  },
  {
    name: 'Profile',
    endpoint: 'getProfile',
    content: 'Sam Example',
    sendRequest: () => openTab('Profile'),
  },
] as const)('$name', ({ endpoint, content, sendRequest }) => {
  async function sendFailingRequest(fault: Fault) {
    const dependencies = createFakeDependencies();
    dependencies.apiClient.setFault(endpoint, fault);
    await renderSignedInApp(dependencies);
    await sendRequest(dependencies);
    return dependencies;
  }

  it('reports a slow service at 10 s', async () => {
    await sendFailingRequest({ delayMs: Infinity });

    await advanceTime(9000);
    expect(screen.queryByText(SLOW_TEXT)).toBeNull();

    await advanceTime(1000);
    expect(screen.getByText(SLOW_TEXT)).toBeOnTheScreen();
  });

  it('reports a server error in general terms, with the details in the console', async () => {
    const consoleError = captureConsoleErrors();

    await sendFailingRequest({ error: 'server_error' });

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
    expect(screen.queryByText(/server_error|No asset/)).toBeNull();
    expect(consoleError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'server_error' }));
  });

  it('recovers on Retry once the server can be reached', async () => {
    const { apiClient } = await sendFailingRequest({ error: 'unreachable' });
    await screen.findByText('Cannot reach the server');
    apiClient.clearFaults();

    await pressButton('Retry');

    expect(screen.getByText(content)).toBeOnTheScreen();
    expect(screen.queryByText('Cannot reach the server')).toBeNull();
  });
});

it('keeps the content when a refresh fails', async () => {
  const { apiClient } = await renderSignedInApp();
  apiClient.setFault('getStats', { error: 'unreachable' });

  await pullToRefresh();

  expect(await screen.findByText('Cannot reach the server')).toBeOnTheScreen();
  expect(screen.getByText('MacBook Pro 14')).toBeOnTheScreen();
});

it.each([
  ['a timeout', { delayMs: Infinity }],
  ['a 4xx response', { error: 'invalid_request' }],
] as const)('does not retry by itself after %s', async (_failure, fault) => {
  const dependencies = createFakeDependencies();
  dependencies.apiClient.setFault('getStats', fault);
  await renderSignedInApp(dependencies);

  await advanceTime(20_000);

  expect(dependencies.apiClient.getRequests('getStats')).toHaveLength(1);
});
