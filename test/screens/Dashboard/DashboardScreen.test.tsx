import { screen } from '@testing-library/react-native';

import { createFakeDependencies } from '../../fakes/createFakeDependencies';
import { buildAsset, buildAssets } from '../../fakes/records';
import { advanceTime } from '../../support/clock';
import { renderSignedInApp } from '../../support/renderApp';
import { openTab, pressButton, pullToRefresh } from '../../support/userActions';

function startWithPendingRequests() {
  const dependencies = createFakeDependencies();
  dependencies.apiClient.setFault('getStats', { delayMs: Infinity });
  dependencies.apiClient.setFault('getRecentAssets', { delayMs: Infinity });
  dependencies.apiClient.setFault('getProfile', { delayMs: Infinity });
  return renderSignedInApp(dependencies);
}

it('counts the assets in each of the five statuses', async () => {
  const assets = [...buildAssets(2), buildAsset({ code: 'AST-0003', status: 'lost' })];

  await renderSignedInApp(createFakeDependencies({ assets }));

  const rows = screen.getAllByRole('button', { name: /: \d+ asset/ }).slice(0, 5);
  expect(rows.map(row => row.props.accessibilityLabel)).toEqual([
    'In use: 2 assets',
    'In storage: 0 assets',
    'Under repair: 0 assets',
    'Retired: 0 assets',
    'Lost: 1 asset',
  ]);
});

it('lists 10 recent assets', async () => {
  await renderSignedInApp(createFakeDependencies({ assets: buildAssets(12) }));

  expect(screen.getAllByText(/^AST-/)).toHaveLength(10);
});

it('shows a recent asset’s code, status, name and updated time', async () => {
  jest.setSystemTime(new Date('2027-01-09T10:00:00Z'));
  const asset = buildAsset({ code: 'AST-0001', name: 'Dock', updatedAt: '2027-01-09T09:56:00Z' });

  await renderSignedInApp(createFakeDependencies({ assets: [asset] }));

  expect(screen.getByRole('button', { name: 'AST-0001' })).toHaveTextContent(
    /In use.*Dock.*4 min ago/,
  );
});

it('says when the organisation has no assets', async () => {
  await renderSignedInApp(createFakeDependencies({ assets: [] }));

  expect(screen.getByText('No assets recorded yet by your organisation.')).toBeOnTheScreen();
});

it('shows a skeleton while loading', async () => {
  await startWithPendingRequests();

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('sends its requests in parallel', async () => {
  const { apiClient } = await startWithPendingRequests();

  const endpoints = apiClient.requests.map(request => request.endpoint);
  expect(endpoints.sort()).toEqual(['getProfile', 'getRecentAssets', 'getStats']);
});

it.each([
  ['pulling down', pullToRefresh],
  ['the header button', () => pressButton('Refresh')],
])('refreshes by %s', async (_gesture, refreshDashboard) => {
  const { apiClient } = await renderSignedInApp();
  apiClient.assets = buildAssets(7);

  await refreshDashboard();

  expect(screen.getByTestId('total-count')).toHaveTextContent('7');
});

it('refreshes when the user returns to the tab a minute later', async () => {
  const { apiClient } = await renderSignedInApp();
  await openTab('Search');
  apiClient.assets = buildAssets(7);
  await advanceTime(60_000);

  await openTab('Dashboard');

  expect(screen.getByTestId('total-count')).toHaveTextContent('7');
});
