import { expect, test } from '../../dev/automation/fixtures';
import { getRunUrl } from '../../dev/automation/runEnvironment';

test.beforeEach(({ page }) => page.goto(getRunUrl('E2E_PREVIEW_URL')));

test('shows the app alone in a phone-sized window', async ({ app }) => {
  await expect(app.getButton('Sign in')).toBeInViewport();
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 720 } });

  test.beforeEach(({ page }) => page.frameLocator('iframe').getByText('Welcome back').waitFor());

  test('gives the app a phone-sized window', async ({ page }) => {
    const appBody = page.frameLocator('iframe').locator('body');

    const windowSize = await appBody.evaluate(() => [window.innerWidth, window.innerHeight]);

    expect(windowSize).toEqual([390, 844]);
  });

  test('scales the phone to fit', async ({ page }) => {
    await expect(page.locator('iframe')).toBeInViewport({ ratio: 0.99 });
  });

  test('takes the app offline with the switch in the panel', async ({ page }) => {
    await page.getByRole('switch', { name: 'Offline' }).check();

    await expect(page.frameLocator('iframe').getByRole('alert')).toHaveText(
      'Internet connection required.',
    );
  });
});
