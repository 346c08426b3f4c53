import { expect, test } from '../../dev/automation/fixtures';
import { getRunUrl } from '../../dev/automation/runEnvironment';

test.use({ viewport: { width: 1280, height: 720 } });

test.beforeEach(async ({ page }) => {
  await page.goto(getRunUrl('E2E_PREVIEW_URL'));
  await page.frameLocator('iframe').getByRole('button', { name: 'Sign in' }).waitFor();
});

test('gives the app a phone-sized window inside a wide one', async ({ page }) => {
  const appBody = page.frameLocator('iframe').locator('body');

  const windowSize = await appBody.evaluate(() => [window.innerWidth, window.innerHeight]);

  expect(windowSize).toEqual([390, 844]);
});

test('takes the app offline with the switch in the panel', async ({ page }) => {
  await page.getByRole('switch', { name: 'Offline' }).check();

  await expect(page.frameLocator('iframe').getByRole('alert')).toHaveText(
    'Internet connection required.',
  );
});
