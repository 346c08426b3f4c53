import { featuredAssets } from '../../sampleData/featuredAssets';
import { defineScenario, MAIN_SCREEN } from '../defineScenario';

const SEARCHES = [
  { name: 'search-initial', term: '', expectedText: 'Find an asset' },
  { name: 'search-short-term', term: 'd', expectedText: 'Keep typing' },
  { name: 'search-empty', term: 'zzzz', expectedText: 'No assets match.' },
  { name: 'search-substring', term: 'latitude', expectedText: 'Dell Latitude' },
  { name: 'search-long-text', term: 'weiss', expectedText: featuredAssets.longText.code },
  { name: 'search-non-latin', term: 'int-', expectedText: featuredAssets.chineseName.name },
];

defineScenario.beforeEach(({ app }) => app.signIn());

defineScenario('search', MAIN_SCREEN, async ({ app }) => {
  await app.searchAssets('sn-00');
  await app.waitForText('SN-0042');
});

for (const { name, term, expectedText } of SEARCHES) {
  defineScenario(name, async ({ app }) => {
    await app.searchAssets(term);
    await app.getHeading(expectedText).or(app.getAssetRows(expectedText)).first().waitFor();
  });
}

defineScenario('search-limit', async ({ app }) => {
  await app.searchAssets('dell');
  await app.waitForText('Showing the first 50');
  await app.scrollToEnd();
});

defineScenario('search-selection', MAIN_SCREEN, async ({ app }) => {
  await app.searchAssets('sn-00');
  await app.pressButton('Select assets');
  await app.getAssetRows(featuredAssets.projector.code).click();
  await app.getAssetRows(featuredAssets.monitor.code).click();
});

defineScenario('search-offline', async ({ app, context }) => {
  await context.setOffline(true);
  await app.searchAssets('dell');
  await app.waitForText('You are offline');
});
