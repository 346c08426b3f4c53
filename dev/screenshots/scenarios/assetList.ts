import { failRequests } from '../../automation/faults';
import { STORE_ROOM } from '../../sampleData/generateAssets';
import { defineScenario, MAIN_SCREEN } from '../defineScenario';

defineScenario.beforeEach(({ app }) => app.signIn());

defineScenario('list-status', MAIN_SCREEN, async ({ app }) => {
  await app.pressButton(/^Under repair:/);
  await app.waitForText('By name');
});

defineScenario('list-warranties', async ({ app }) => {
  await app.pressButton(/^Warranties ending/);
  await app.waitForText('Soonest first');
});

defineScenario('list-selection', async ({ app }) => {
  await app.openLocationList(STORE_ROOM.firstCode);
  await app.pressButton('Select assets');
  await app.pressButton('Select all');
  await app.waitForText(`${STORE_ROOM.assetCount} selected`);
});

defineScenario('list-empty', async ({ app, page }) => {
  await page.route('**/assets/list*', route =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await app.pressButton(/^Lost:/);
  await app.waitForText('Nothing to show');
});

defineScenario('list-next-page-error', async ({ app, page }) => {
  await app.pressButton(/^In use:/);
  await app.waitForText('By name');
  await failRequests(page, '/assets/list');
  await app.scrollUntilVisible(app.getButton('Retry'));
});

defineScenario('list-offline', async ({ app, context }) => {
  await context.setOffline(true);
  await app.waitForText('Internet connection required.');
  await app.pressButton(/^In use:/);
});
