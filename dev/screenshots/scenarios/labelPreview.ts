import {
  openBatchPreview,
  openLabelPreview,
  selectPaper,
  storeTemplates,
} from '../../automation/labelActions';
import { featuredAssets } from '../../sampleData/featuredAssets';
import { STORE_ROOM } from '../../sampleData/generateAssets';
import { sampleTemplates } from '../../sampleData/sampleTemplates';
import { defineScenario, MAIN_SCREEN } from '../defineScenario';

const { laptop, longText, chineseName, nonAsciiCode } = featuredAssets;

defineScenario.beforeEach(async ({ app }) => {
  await storeTemplates(app, sampleTemplates);
  await app.signIn();
});

defineScenario('label-basic', MAIN_SCREEN, ({ app }) => openLabelPreview(app, laptop.code));

defineScenario('label-long-text', ({ app }) => openLabelPreview(app, longText.code));

defineScenario('label-non-latin-offline', async ({ app, context }) => {
  await openLabelPreview(app, chineseName.code);
  await context.setOffline(true);
});

defineScenario('label-too-dense', MAIN_SCREEN, async ({ app }) => {
  await openLabelPreview(app, laptop.code);
  await app.selectOption('Cable flag');
});

defineScenario('label-refused', async ({ app }) => {
  await openLabelPreview(app, nonAsciiCode.code);
  await app.selectOption('Shelf edge');
});

defineScenario('label-adjusted', async ({ app }) => {
  await openLabelPreview(app, nonAsciiCode.code);
  await app.selectOption('Shelf edge');
  await app.pressButton('Use QR');
});

defineScenario('label-paper-picker', async ({ app }) => {
  await openLabelPreview(app, laptop.code);
  await app.pressButton(/^Paper:/);
});

defineScenario('label-too-large', async ({ app }) => {
  await openLabelPreview(app, laptop.code);
  await selectPaper(app, 'Avery L7651');
  await app.scrollToEnd();
});

defineScenario('label-batch', ({ app }) => openBatchPreview(app, STORE_ROOM));

defineScenario('label-batch-sheet', MAIN_SCREEN, async ({ app }) => {
  await openBatchPreview(app, STORE_ROOM);
  await selectPaper(app, 'Avery L7160');
  await app.selectOption('Label 7');
});

defineScenario('label-alignment', async ({ app }) => {
  await openLabelPreview(app, laptop.code);
  await selectPaper(app, 'Avery 5160');
  await app.selectOption('Label 20');
  await app.pressButton('Increase x offset');
  await app.scrollToEnd();
});

defineScenario('label-batch-progress', async ({ app, page }) => {
  await openBatchPreview(app, STORE_ROOM);
  await app.pressButton('Print');
  await app.waitForText(/^Preparing \d\d/);

  // The capture stand-in waits for an image to decode, so this suspends the job.
  await page.evaluate(() => {
    HTMLImageElement.prototype.decode = () => new Promise(() => {});
  });
});
