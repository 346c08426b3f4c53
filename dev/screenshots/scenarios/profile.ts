import { defineScenario, MAIN_SCREEN } from '../defineScenario';

defineScenario.beforeEach(async ({ app }) => {
  await app.signIn();
  await app.openTab('Profile');
});

defineScenario('profile', MAIN_SCREEN, ({ app }) => app.waitForText('Last sign-in'));

defineScenario('profile-end', MAIN_SCREEN, ({ app }) => app.scrollToEnd());

defineScenario('profile-offline', ({ context }) => context.setOffline(true));
