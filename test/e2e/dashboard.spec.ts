import { expect, test } from '../../dev/automation/fixtures';
import { accounts } from '../../dev/sampleData/accounts';
import { featuredAssets } from '../../dev/sampleData/featuredAssets';
import { sampleAssets } from '../../dev/sampleData/organisations';

const STATUS_LABELS = {
  in_use: 'In use',
  in_storage: 'In storage',
  under_repair: 'Under repair',
  retired: 'Retired',
  lost: 'Lost',
};

test('shows the number of imported assets', async ({ app, page }) => {
  await app.signIn();

  await expect(page.getByTestId('total-count')).toHaveText(String(sampleAssets.length));
});

test('shows the number of imported assets in each status', async ({ app }) => {
  await app.signIn();

  for (const [status, label] of Object.entries(STATUS_LABELS)) {
    const assetCount = sampleAssets.filter(asset => asset.status === status).length;
    await expect(app.getButton(`${label}: ${assetCount} assets`)).toBeVisible();
  }
});

test('lists the 10 most recently updated assets, newest first', async ({ app }) => {
  await app.signIn();

  const rows = app.getAssetRows('AST-');
  await expect(rows).toHaveCount(10);
  await expect(rows.first()).toContainText(featuredAssets.laptop.code);
});

test('tells a member of an empty organisation that it has no assets', async ({ app }) => {
  await app.signIn(accounts.emptyOrganisation.email);

  await expect(app.getHeading('No assets recorded yet by your organisation.')).toBeVisible();
});
