import type { AppDriver } from '../../automation/AppDriver';
import { storeTemplates } from '../../automation/labelActions';
import { featuredAssets } from '../../sampleData/featuredAssets';
import { sampleTemplates } from '../../sampleData/sampleTemplates';
import { defineScenario, MAIN_SCREEN } from '../defineScenario';

async function openTemplateList(app: AppDriver): Promise<void> {
  await storeTemplates(app, sampleTemplates);
  await app.signIn();
  await app.openAsset(featuredAssets.laptop.code);
  await app.pressButton('Back');
  await app.openTab('Labels');
}

async function openNewTemplate(app: AppDriver): Promise<void> {
  await app.signIn();
  await app.openTab('Labels');
  await app.pressButton('Create template');
}

defineScenario('templates-empty', MAIN_SCREEN, async ({ app }) => {
  await app.signIn();
  await app.openTab('Labels');
});

defineScenario('templates-list', MAIN_SCREEN, ({ app }) => openTemplateList(app));

defineScenario('templates-menu', async ({ app }) => {
  await openTemplateList(app);
  await app.pressButton('Options for Laptop lid');
});

defineScenario('templates-default', async ({ app }) => {
  await openTemplateList(app);
  await app.pressButton(/^Options for Calibration/);
  await app.pressButton('Set as default');
  await app.waitForText('is now the default');
  await app.scrollToEnd();
});

defineScenario('templates-delete', async ({ app }) => {
  await openTemplateList(app);
  await app.pressButton('Options for Laptop lid');
  await app.pressButton('Delete');
  await app.waitForText('This cannot be undone.');
});

defineScenario('templates-error', async ({ app, page }) => {
  await page.addInitScript(() => localStorage.setItem('tagbeam.templates', '{"version":2}'));
  await app.signIn();
  await app.openTab('Labels');
});

defineScenario('editor-new', MAIN_SCREEN, ({ app }) => openNewTemplate(app));

defineScenario('editor-invalid', async ({ app, page }) => {
  await openNewTemplate(app);
  await page.getByLabel('Width').fill('10');
  await app.pressButton('Save');
});

defineScenario('editor-fields', MAIN_SCREEN, async ({ app, page }) => {
  await openTemplateList(app);
  await app.pressButton(/^Shelf edge,/);
  await page.getByLabel('Width').fill('30');
  await page.getByLabel('Height').fill('20');
  await page.getByRole('checkbox', { name: 'Serial' }).click();
  await page.getByRole('checkbox', { name: 'Location' }).click();
  await app.scrollToEnd();
});

defineScenario('editor-discard', async ({ app, page }) => {
  await openNewTemplate(app);
  await page.getByRole('textbox', { name: 'Name' }).fill('Small');
  await app.pressButton('Back');
});
