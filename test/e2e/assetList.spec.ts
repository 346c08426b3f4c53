import { expect, test } from '../../dev/automation/fixtures';
import { featuredAssets } from '../../dev/sampleData/featuredAssets';
import { STORE_ROOM } from '../../dev/sampleData/generateAssets';
import { sampleAssets } from '../../dev/sampleData/organisations';

test.beforeEach(({ app }) => app.signIn());

test('lists the assets of a status on the Dashboard', async ({ app }) => {
  const lostCount = sampleAssets.filter(asset => asset.status === 'lost').length;

  await app.pressButton(/^Lost:/);

  await expect(app.getHeading(`By name · ${lostCount} assets`)).toBeVisible();
  await expect(app.getAssetRows(featuredAssets.drill.code)).toBeVisible();
});

test('lists a warranty that ends in 10 days before one that ends in 30', async ({ app }) => {
  const { laptop, monitor } = featuredAssets;

  await app.pressButton(/^Warranties ending in 30 days:/);

  await expect(app.getHeading(/^Soonest first/)).toBeVisible();
  await expect(app.getAssetRows('AST-')).toContainText([laptop.code, monitor.code]);
});

test('loads the second page of a location while scrolling', async ({ app }) => {
  const [lastAsset] = sampleAssets
    .filter(asset => asset.location === STORE_ROOM.location)
    .sort((a, b) => b.name.localeCompare(a.name) || b.code.localeCompare(a.code));
  await app.openLocationList(STORE_ROOM.firstCode);

  await app.scrollUntilVisible(app.getAssetRows(lastAsset.code));

  await expect(app.getAssetRows('AST-').last()).toContainText(lastAsset.code);
});

test('selects all 60 assets of a location, including those not yet loaded', async ({
  app,
  page,
}) => {
  await app.openLocationList(STORE_ROOM.firstCode);
  await app.pressButton('Select assets');

  await app.pressButton('Select all');

  await expect(page.getByText('60 selected')).toBeVisible();
});
