import { expect, test } from '../../dev/automation/fixtures';
import { accounts } from '../../dev/sampleData/accounts';

test('opens the Dashboard of the account’s organisation', async ({ app, page }) => {
  await app.attemptSignIn(accounts.staff.email);

  await expect(app.getHeading('Dashboard')).toBeVisible();
  await expect(page.getByText('Larkfield Engineering')).toBeVisible();
});

test('refuses an unknown email', async ({ app, page }) => {
  await app.attemptSignIn('nobody@larkfield.example');

  await expect(page.getByText('Email or password incorrect')).toBeVisible();
});

test('refuses a disabled account', async ({ app, page }) => {
  await app.attemptSignIn(accounts.disabled.email);

  await expect(page.getByText('Account disabled.')).toBeVisible();
});

test('stays signed in after a restart', async ({ app }) => {
  await app.signIn();

  await app.launchApp();

  await expect(app.getHeading('Recently updated')).toBeVisible();
});

test('stays signed out after a sign-out and a restart', async ({ app }) => {
  await app.signIn();
  await app.openTab('Profile');
  await app.pressButton('Sign out');
  await app.getButton('Sign in').waitFor();

  await app.launchApp();

  await expect(app.getButton('Sign in')).toBeVisible();
});
