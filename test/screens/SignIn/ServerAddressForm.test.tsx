import { screen } from '@testing-library/react-native';

import { createFakeDependencies } from '../../fakes/createFakeDependencies';
import { advanceTime } from '../../support/clock';
import { renderApp, restartApp } from '../../support/renderApp';
import { enterText, pressButton, signIn } from '../../support/userActions';

function startWithoutServer() {
  const dependencies = createFakeDependencies();
  dependencies.serverConfig.defaultUrl = null;
  return renderApp(dependencies);
}

async function submitAddress(address: string) {
  await enterText('Server address', address);
  await pressButton('Continue');
}

it('signs in at the address that the user entered', async () => {
  const { apiClient } = await startWithoutServer();
  await submitAddress('tagbeam.example.org');

  await signIn();

  expect(apiClient.getRequests('signIn')).toMatchObject([
    { serverUrl: 'https://tagbeam.example.org' },
  ]);
});

it('remembers the address after a restart', async () => {
  const dependencies = await startWithoutServer();
  await submitAddress('tagbeam.example.org');

  await restartApp(dependencies);

  expect(screen.getByText('tagbeam.example.org')).toBeOnTheScreen();
});

it('keeps the typed email while the address is changed', async () => {
  await renderApp();
  await enterText('Email', 'sam@northgate.example');

  await pressButton('Change');
  await submitAddress('tagbeam.example.org');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@northgate.example');
});

it('keeps the current server when a slow check is cancelled', async () => {
  const { apiClient } = await renderApp();
  apiClient.setFault('getHealth', { delayMs: 3000 });
  await pressButton('Change');
  await submitAddress('tagbeam.example.org');

  await pressButton('Cancel');
  await advanceTime(3000);

  expect(screen.getByText('assets.example.com')).toBeOnTheScreen();
});

it('offers no change when the build fixes the address', async () => {
  const dependencies = createFakeDependencies();
  dependencies.serverConfig.fixedUrl = 'https://fixed.example.org';

  await renderApp(dependencies);

  expect(screen.queryByRole('button', { name: 'Change' })).toBeNull();
});

it.each([
  ['not an address', /Enter an address such as/],
  ['http://tagbeam.example.org', /Plain HTTP is not secure/],
])('refuses %j without sending a request', async (address, expectedMessage) => {
  const { apiClient } = await startWithoutServer();

  await submitAddress(address);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(apiClient.requests).toEqual([]);
});

it.each([
  ['unreachable', /Cannot reach this server/],
  ['not_found', /not a Tagbeam server/],
] as const)('explains a health check that fails with %s', async (error, expectedMessage) => {
  const { apiClient } = await startWithoutServer();
  apiClient.setFault('getHealth', { error });

  await submitAddress('tagbeam.example.org');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('refuses another service that has its own health endpoint', async () => {
  const { apiClient } = await startWithoutServer();
  jest.spyOn(apiClient, 'getHealth').mockResolvedValue({ status: 'ok' });

  await submitAddress('wiki.example.org');

  expect(screen.getByRole('alert')).toHaveTextContent(/not a Tagbeam server/);
});
