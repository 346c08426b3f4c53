import { fireEvent, screen } from '@testing-library/react-native';

import * as rowDetailModule from '../../src/components/assets/AssetRowDetail';
import { createFakeDependencies } from '../fakes/createFakeDependencies';
import { buildAssets } from '../fakes/records';
import { renderSignedInApp } from '../support/renderApp';
import { scrollListTo } from '../support/scrollListTo';
import { openTab, pressButton, pressControl, searchForTerm } from '../support/userActions';

// Each render of a row renders its detail line once.
const renderRowDetail = jest.spyOn(rowDetailModule, 'AssetRowDetail');

function getRenderedCodes() {
  return renderRowDetail.mock.calls.map(([props]) => props.asset.code);
}

async function showSearchResults() {
  await renderSignedInApp(createFakeDependencies({ assets: buildAssets(5) }));
  await openTab('Search');
  await searchForTerm('chair');
}

it('re-renders no result row on a keystroke', async () => {
  await showSearchResults();
  renderRowDetail.mockClear();

  fireEvent.changeText(screen.getByRole('searchbox'), 'chair 0');

  expect(getRenderedCodes()).toEqual([]);
});

it('re-renders only the row that is selected', async () => {
  await showSearchResults();
  await pressButton('Select assets');
  renderRowDetail.mockClear();

  await pressControl('checkbox', 'AST-0003');

  expect(getRenderedCodes()).toEqual(['AST-0003']);
});

it('keeps fewer than 100 of 5,000 rows mounted in the middle of a list', async () => {
  const { apiClient } = await renderSignedInApp();
  const page = { items: buildAssets(5000), nextCursor: null };
  jest.spyOn(apiClient, 'listAssets').mockResolvedValue(page);
  await pressButton('In use: 1 asset');

  await scrollListTo({ rowIndex: 2500, rowCount: 5000 });

  expect(screen.getByText('AST-2501')).toBeOnTheScreen();
  expect(screen.getAllByText(/^AST-/).length).toBeLessThan(100);
});
