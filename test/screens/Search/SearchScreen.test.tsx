import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeDependencies } from '../../fakes/createFakeDependencies';
import { buildAsset, buildAssets, DEFAULT_ASSETS } from '../../fakes/records';
import { advanceTime } from '../../support/clock';
import { getVisibleTexts } from '../../support/getVisibleTexts';
import { renderSignedInApp, restartApp } from '../../support/renderApp';
import { openTab, pressButton, pressControl, searchForTerm } from '../../support/userActions';

async function openSearch(assets = DEFAULT_ASSETS) {
  const dependencies = await renderSignedInApp(createFakeDependencies({ assets }));
  await openTab('Search');
  return dependencies;
}

describe('typing', () => {
  it('searches 300 ms after the last keystroke', async () => {
    const { apiClient } = await openSearch();
    fireEvent.changeText(screen.getByRole('searchbox'), 'ma');
    await advanceTime(200);
    fireEvent.changeText(screen.getByRole('searchbox'), 'de');

    await advanceTime(299);
    expect(apiClient.getRequests('searchAssets')).toHaveLength(0);

    await advanceTime(1);
    expect(apiClient.getRequests('searchAssets')).toHaveLength(1);
  });

  it('asks for a second character instead of searching', async () => {
    const { apiClient } = await openSearch();

    await searchForTerm(' d ');

    expect(screen.getByText('Enter at least 2 characters to search.')).toBeOnTheScreen();
    expect(apiClient.getRequests('searchAssets')).toEqual([]);
  });

  it('keeps the earlier results until the new ones arrive', async () => {
    const { apiClient } = await openSearch();
    await searchForTerm('dell');
    apiClient.setFault('searchAssets', { delayMs: 5000 });

    await searchForTerm('fluke');

    expect(screen.getByText('Dell Latitude 5440')).toBeOnTheScreen();
  });

  it('aborts a superseded search', async () => {
    const { apiClient } = await openSearch();
    apiClient.setFault('searchAssets', { delayMs: 5000 });
    await searchForTerm('de');

    await searchForTerm('dell');

    const requests = apiClient.getRequests('searchAssets');
    expect(requests.map(request => request.signal.aborted)).toEqual([true, false]);
  });

  it('keeps the results for "dell" when the response to "de" is slower', async () => {
    const { apiClient } = await openSearch([
      buildAsset({ code: 'AST-0001', name: 'Desk' }),
      buildAsset({ code: 'AST-0002', name: 'Dell dock' }),
    ]);
    apiClient.setFault('searchAssets', { delayMs: 5000 });
    await searchForTerm('de');
    apiClient.clearFaults();

    await searchForTerm('dell');
    await advanceTime(5000);

    expect(getVisibleTexts(/^AST-/)).toEqual(['AST-0002']);
  });

  it('returns to the hint when the text is cleared', async () => {
    await openSearch();
    await searchForTerm('dell');

    await pressButton('Clear search');

    expect(await screen.findByText('Find an asset')).toBeOnTheScreen();
  });
});

describe('the field chip', () => {
  it('limits the search to its field', async () => {
    await openSearch([
      buildAsset({ code: 'AST-0001', name: 'Apple crate' }),
      buildAsset({ code: 'AST-0002', brand: 'Apple' }),
    ]);
    await searchForTerm('apple');

    await pressControl('radio', 'Brand');

    expect(getVisibleTexts(/^AST-/)).toEqual(['AST-0002']);
  });

  it('is remembered after a restart', async () => {
    const dependencies = await openSearch();
    await pressControl('radio', 'Serial');

    await restartApp(dependencies);
    await openTab('Search');

    expect(screen.getByRole('radio', { name: 'Serial' })).toBeChecked();
  });

  it('can be widened to all fields when nothing matches', async () => {
    await openSearch();
    await pressControl('radio', 'Serial');
    await searchForTerm('fluke');

    await pressButton('Search all fields');

    expect(screen.getByText('Fluke 87V Multimeter')).toBeOnTheScreen();
  });
});

describe('results', () => {
  it.each(['étag', 'ÉTAG', 'etag'])('highlight "Étag" for the term %j', async term => {
    await openSearch([buildAsset({ name: 'Étagère' })]);

    await searchForTerm(term);

    expect(screen.getByTestId('highlight')).toHaveTextContent('Étag');
  });

  it('open Asset Detail', async () => {
    await openSearch();
    await searchForTerm('dell');

    await pressButton('AST-0002');

    expect(screen.getByRole('heading', { name: 'Dell Latitude 5440' })).toBeOnTheScreen();
  });

  it.each([
    [50, 0],
    [51, 1],
  ])('for %i matches include %i notices about the limit', async (matchCount, noticeCount) => {
    await openSearch(buildAssets(matchCount));

    await searchForTerm('chair');

    expect(screen.queryAllByText(/Showing the first 50 matches/)).toHaveLength(noticeCount);
  });
});

describe('substring matches', () => {
  it.each([
    ['0042', '0042'],
    ['latitude', 'Latitude'],
  ])('for %j highlight %j', async (term, expectedHighlight) => {
    await openSearch();

    await searchForTerm(term);

    expect(screen.getByTestId('highlight')).toHaveTextContent(expectedHighlight);
  });

  it('follow the prefix matches under their own heading', async () => {
    await openSearch([
      buildAsset({ code: 'AST-0001', name: 'Dell dock' }),
      buildAsset({ code: 'AST-0002', name: 'Dock' }),
    ]);

    await searchForTerm('dock');

    expect(getVisibleTexts(/^AST-|result|Containing/)).toEqual([
      '1 result',
      'AST-0002',
      'Containing “dock”',
      'AST-0001',
    ]);
  });

  it('do not delay the prefix matches', async () => {
    const { apiClient } = await openSearch();
    apiClient.setFault('searchAssets', { delayMs: 2000 });

    await searchForTerm('dell');
    await advanceTime(2000);

    expect(screen.getByText('Dell Latitude 5440')).toBeOnTheScreen();
  });

  it('must have answered before "No assets match." appears', async () => {
    const { apiClient } = await openSearch();
    apiClient.setFault('searchAssets', { delayMs: 2000 });

    await searchForTerm('latitude');
    await advanceTime(2000);

    expect(screen.queryByText('No assets match.')).toBeNull();
  });

  it('disappear when the term is shortened to 2 characters', async () => {
    await openSearch();
    await searchForTerm('lat');

    await searchForTerm('la');

    expect(screen.getByText('No assets match.')).toBeOnTheScreen();
  });
});
