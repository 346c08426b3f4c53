import { stallRequests, failRequests } from '../../automation/faults';
import { accounts } from '../../sampleData/accounts';
import { defineScenario, MAIN_SCREEN } from '../defineScenario';

defineScenario('sign-in', MAIN_SCREEN, async ({ app }) => {
  await app.launchApp();
  await app.enterCredentials(accounts.staff.email);
});

defineScenario('sign-in-validation', async ({ app }) => {
  await app.launchApp();
  await app.pressButton('Sign in');
  await app.waitForText('Enter your email.');
});

defineScenario('sign-in-submitting', async ({ app, page }) => {
  await stallRequests(page, '/auth/sign-in');
  await app.attemptSignIn(accounts.staff.email);
});

defineScenario('sign-in-incorrect', async ({ app }) => {
  await app.attemptSignIn('nobody@larkfield.example');
  await app.waitForText('Email or password incorrect');
});

defineScenario('sign-in-disabled', async ({ app }) => {
  await app.attemptSignIn(accounts.disabled.email);
  await app.waitForText('Account disabled.');
});

defineScenario('sign-in-rate-limited', async ({ app, page }) => {
  await page.route('**/auth/sign-in', route =>
    route.fulfill({ status: 429, headers: { 'Retry-After': '840' } }),
  );
  await app.attemptSignIn(accounts.staff.email);
  await app.waitForText('Too many attempts');
});

defineScenario('sign-in-offline', async ({ app, context }) => {
  await app.launchApp();
  await context.setOffline(true);
  await app.waitForText('Internet connection required.');
});

defineScenario('sign-in-session-ended', async ({ app, page }) => {
  await app.signIn();
  await failRequests(page, '/', 401);
  await app.pressButton('Refresh');
  await app.waitForText('You have been signed out.');
});

defineScenario('sign-in-server', async ({ app }) => {
  await app.launchApp();
  await app.pressButton('Change');
});

defineScenario('sign-in-server-invalid', async ({ app, page }) => {
  await app.launchApp();
  await app.pressButton('Change');
  await page.getByLabel('Server address').fill('not an address');
  await app.pressButton('Continue');
});
