import { accounts } from '../../sampleData/accounts';
import { defineScenario, MAIN_SCREEN } from '../defineScenario';

defineScenario('dashboard', MAIN_SCREEN, ({ app }) => app.signIn());

defineScenario('dashboard-end', MAIN_SCREEN, async ({ app }) => {
  await app.signIn();
  await app.scrollToEnd();
});

defineScenario('dashboard-empty', ({ app }) => app.signIn(accounts.emptyOrganisation.email));

defineScenario('dashboard-offline', async ({ app, context }) => {
  await app.signIn();
  await context.setOffline(true);
});

defineScenario('dashboard-unreachable', async ({ app, page }) => {
  await page.route('**/api/stats*', route => route.abort());
  await app.signIn();
});

defineScenario('render-error', async ({ app, page }) => {
  await page.route('**/api/stats*', route => route.fulfill({ json: { total: 1 } }));
  await app.attemptSignIn(accounts.staff.email);
  await app.waitForText('This screen could not be shown');
});
