import type { AppDriver } from '../../dev/automation/AppDriver';
import { expect, test } from '../../dev/automation/fixtures';
import { featuredAssets } from '../../dev/sampleData/featuredAssets';
import { findViolations } from './support/findViolations';

const { laptop } = featuredAssets;

const SIGNED_IN_SCREENS: Record<string, (app: AppDriver) => Promise<void>> = {
  Dashboard: app => app.openTab('Dashboard'),
  Search: async app => {
    await app.searchAssets('sn-00');
    await app.waitForText('SN-0042');
  },
  Scan: async app => {
    await app.openTab('Scan');
    await app.waitForText('Point at a barcode');
  },
  'the scan picker': async app => {
    await app.openTab('Scan');
    await app.scanSampleLabel('Shared serial');
    await app.waitForText('Scan again');
  },
  'Asset Detail': app => app.openAsset(laptop.code),
  'a list in selection mode': async app => {
    await app.pressButton(/^Lost:/);
    await app.pressButton('Select assets');
  },
  'Label Preview': async app => {
    await app.openAsset(laptop.code);
    await app.pressButton('Label');
  },
  Labels: app => app.openTab('Labels'),
  'the template editor': async app => {
    await app.openTab('Labels');
    await app.getButton('New template').first().click();
  },
  Profile: app => app.openTab('Profile'),
};

/** Polls, because text that is still fading in has too little contrast. */
async function expectNoViolations({ page }: AppDriver) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect.poll(() => findViolations(page), `${colorScheme} theme`).toEqual([]);
  }
}

test('finds no WCAG AA violation on Sign-in', async ({ app }) => {
  await app.launchApp();

  await expectNoViolations(app);
});

for (const [screenName, openScreen] of Object.entries(SIGNED_IN_SCREENS)) {
  test(`finds no WCAG AA violation on ${screenName}`, async ({ app }) => {
    await app.signIn();

    await openScreen(app);

    await expectNoViolations(app);
  });
}
