import { denyCameraPermission, failCamera } from '../../automation/faults';
import type { AppDriver } from '../../automation/AppDriver';
import { defineScenario, MAIN_SCREEN } from '../defineScenario';

const OUTCOMES = [
  { name: 'scan-picker', labelTitle: 'Shared serial' },
  { name: 'scan-no-match', labelTitle: 'Unknown code' },
  { name: 'scan-suggestion', labelTitle: 'Old web link' },
];

async function collectTwoAssets(app: AppDriver): Promise<void> {
  await app.selectOption('Several');
  await app.scanSampleLabel('QR');
  await app.waitForText(/^1 asset$/);
  await app.scanSampleLabel('Code 128');
  await app.waitForText(/^2 assets$/);
}

defineScenario.beforeEach(async ({ app }) => {
  await app.signIn();
  await app.openTab('Scan');
});

defineScenario('scan', MAIN_SCREEN, async ({ app, page }) => {
  // After a launch on which the decoder never loads, the label stays in the viewfinder.
  await page.route('**/*.wasm', () => undefined);
  await app.launchApp();
  await app.openTab('Scan');
  await app.scanSampleLabel('QR');
});

for (const { name, labelTitle } of OUTCOMES) {
  defineScenario(name, MAIN_SCREEN, async ({ app }) => {
    await app.scanSampleLabel(labelTitle);
    await app.waitForText('Scan again');
  });
}

defineScenario('scan-several', MAIN_SCREEN, ({ app }) => collectTwoAssets(app));

defineScenario('scan-several-review', async ({ app }) => {
  await collectTwoAssets(app);
  await app.pressButton('Review 2 assets');
});

defineScenario('scan-several-empty', async ({ app }) => {
  await app.selectOption('Several');
  await app.pressButton('Review 0 assets');
});

defineScenario('scan-type-code', ({ app }) => app.pressButton('Type a code'));

defineScenario('scan-type-code-suggestion', async ({ app }) => {
  await app.pressButton('Type a code');
  await app.submitCode('ast-004217');
  await app.waitForText('Did you mean');
});

defineScenario('scan-denied', MAIN_SCREEN, async ({ app, page }) => {
  await app.waitForText('Point at a barcode');
  await denyCameraPermission(page);
  await app.waitForText('Camera access is off');
});

for (const failure of ['missing', 'failed'] as const) {
  defineScenario(`scan-camera-${failure}`, async ({ app, page }) => {
    await failCamera(page, failure);
    await app.waitForText('Use manual search');
  });
}

defineScenario('scan-offline', ({ context }) => context.setOffline(true));
