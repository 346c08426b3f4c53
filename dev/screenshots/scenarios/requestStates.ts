import type { AppDriver } from '../../automation/AppDriver';
import { failRequests, stallRequests } from '../../automation/faults';
import { defineScenario } from '../defineScenario';

interface RequestingScreen {
  name: string;
  apiPath: string;
  sendRequest: (app: AppDriver) => Promise<void>;
}

const REQUEST_TIMEOUT_MS = 10_000;

const SCREENS: RequestingScreen[] = [
  { name: 'dashboard', apiPath: '/stats', sendRequest: app => app.launchApp() },
  { name: 'dashboard-refresh', apiPath: '/stats', sendRequest: app => app.pressButton('Refresh') },
  { name: 'search', apiPath: '/assets', sendRequest: app => app.searchAssets('dell') },
  { name: 'list', apiPath: '/assets/list', sendRequest: app => app.pressButton(/^Under repair:/) },
  {
    name: 'scan',
    apiPath: '/assets/lookup',
    sendRequest: async app => {
      await app.openTab('Scan');
      await app.scanSampleLabel('QR');
    },
  },
  {
    name: 'profile',
    apiPath: '/me',
    sendRequest: async app => {
      await app.launchApp();
      await app.openTab('Profile');
    },
  },
];

async function sendStalledRequest(app: AppDriver, screen: RequestingScreen): Promise<void> {
  await stallRequests(app.page, screen.apiPath);
  await Promise.all([app.page.waitForRequest(`**/api${screen.apiPath}*`), screen.sendRequest(app)]);
}

defineScenario.beforeEach(async ({ app, page }) => {
  await page.clock.install();
  await app.signIn();
});

for (const screen of SCREENS) {
  defineScenario(`${screen.name}-loading`, ({ app }) => sendStalledRequest(app, screen));

  defineScenario(`${screen.name}-slow`, async ({ app, page }) => {
    await sendStalledRequest(app, screen);
    await page.clock.fastForward(REQUEST_TIMEOUT_MS);
    await app.waitForText('Service is slow, try again');
  });

  defineScenario(`${screen.name}-error`, async ({ app, page }) => {
    await failRequests(page, screen.apiPath);
    await screen.sendRequest(app);
    await app.waitForText('Something went wrong');
  });
}
