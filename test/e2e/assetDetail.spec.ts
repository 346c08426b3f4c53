import { expect, test } from '../../dev/automation/fixtures';
import { featuredAssets } from '../../dev/sampleData/featuredAssets';

const { laptop, multimeter } = featuredAssets;

test.beforeEach(({ app }) => app.signIn());

test('shows the Expiring badge when the warranty ends in 10 days', async ({ app, page }) => {
  await app.openAsset(laptop.code);

  await expect(page.getByText('Expiring', { exact: true })).toBeVisible();
});

test('copies the serial number', async ({ app, context, page }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.openAsset(laptop.code);

  await app.pressButton(/^Serial:/);

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('SN-0042');
});

for (const timezoneId of ['Pacific/Honolulu', 'Europe/Berlin', 'Pacific/Auckland']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('shows the purchase date 2023-03-23 as 23 March', async ({ app, page }) => {
      await app.openAsset(multimeter.code);

      await expect(page.getByText('23 Mar 2023')).toBeVisible();
    });
  });
}

for (const [locale, expectedCost] of Object.entries({ 'en-GB': '€612.50', 'de-DE': '612,50 €' })) {
  test.describe(`in the locale ${locale}`, () => {
    test.use({ locale });

    test(`shows a cost of 612.50 EUR as ${expectedCost}`, async ({ app, page }) => {
      await app.openAsset(multimeter.code);

      await expect(page.getByText(expectedCost)).toBeVisible();
    });
  });
}
