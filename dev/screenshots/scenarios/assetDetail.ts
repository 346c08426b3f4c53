import { failRequests, stallRequests } from '../../automation/faults';
import { accounts } from '../../sampleData/accounts';
import { featuredAssets } from '../../sampleData/featuredAssets';
import { defineScenario, MAIN_SCREEN } from '../defineScenario';

const { laptop, longText, minimal, vietnameseName } = featuredAssets;

const RECORDS = [
  { name: 'detail', asset: laptop, details: MAIN_SCREEN },
  { name: 'detail-long-text', asset: longText, details: {} },
  { name: 'detail-missing-values', asset: minimal, details: {} },
];

const RELOAD_FAILURES = [
  { name: 'detail-deleted', status: 404, expectedText: 'This asset is no longer available.' },
  { name: 'detail-error', status: 500, expectedText: 'Something went wrong' },
];

defineScenario.beforeEach(({ app }) => app.signIn());

for (const { name, asset, details } of RECORDS) {
  defineScenario(name, details, ({ app }) => app.openAsset(asset.code));

  defineScenario(`${name}-end`, details, async ({ app }) => {
    await app.openAsset(asset.code);
    await app.scrollToEnd();
  });
}

for (const { name, status, expectedText } of RELOAD_FAILURES) {
  defineScenario(name, async ({ app, page }) => {
    await failRequests(page, '/assets/', status);
    await app.getAssetRows(laptop.code).click();
    await app.waitForText(expectedText);
  });
}

// A row hands its asset to the screen, so only a restored route has nothing to show yet.
defineScenario('detail-loading', async ({ app, page }) => {
  await failRequests(page, '/', 401);
  await app.getAssetRows(laptop.code).click();
  await app.waitForText('You have been signed out.');
  await app.enterCredentials(accounts.staff.email);
  await page.unrouteAll();
  await stallRequests(page, '/assets/');
  await app.pressButton('Sign in');
  await app.getHeading('Asset').waitFor();
});

defineScenario('detail-non-latin', ({ app }) => app.openAsset(vietnameseName.code));

defineScenario('detail-copied', async ({ app }) => {
  await app.openAsset(laptop.code);
  await app.pressButton(/^Code:/);
});

defineScenario('detail-offline', async ({ app, context }) => {
  await app.openAsset(laptop.code);
  await context.setOffline(true);
});
