import { expect, test } from '../../dev/automation/fixtures';

test.beforeEach(async ({ app, context }) => {
  await app.signIn();
  await context.setOffline(true);
  await app.waitForText('Internet connection required.');
});

test('keeps the Dashboard’s content', async ({ app }) => {
  await expect(app.getHeading('Recently updated')).toBeVisible();
});

test('blocks a refresh', async ({ app }) => {
  await expect(app.getButton('Refresh')).toBeDisabled();
});

test('sends no request for a search', async ({ app, page }) => {
  const requestUrls: string[] = [];
  page.on('request', request => requestUrls.push(request.url()));

  await app.searchAssets('sn-00');
  await app.waitForText('You are offline');

  expect(requestUrls.filter(url => url.includes('/api/'))).toEqual([]);
});

test('runs the waiting search when the connection returns', async ({ app, context }) => {
  await app.searchAssets('sn-00');
  await app.waitForText('You are offline');

  await context.setOffline(false);

  await expect(app.getAssetRows('SN-0042')).toBeVisible();
});
