import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { BASIC_TEMPLATE, type TemplateValues } from '../../src/domain/templates/labelTemplate';
import { createTemplateRepository } from '../../src/services/storage/templateRepository';
import type { AppDriver } from './AppDriver';

/** Puts templates in the device storage, in this order. Call it before the app launches. */
export async function storeTemplates(
  { page }: AppDriver,
  templates: Partial<TemplateValues>[],
): Promise<void> {
  const items: Record<string, string> = {};
  const repository = createTemplateRepository({
    getItem: key => Promise.resolve(items[key] ?? null),
    setItem: (key, value) => {
      items[key] = value;
      return Promise.resolve();
    },
  });

  const createdAt = new Date().toISOString();
  for (const values of templates.toReversed()) {
    const metadata = { id: randomUUID(), createdAt, updatedAt: createdAt };
    await repository.saveTemplate({ ...BASIC_TEMPLATE, ...values, ...metadata });
  }

  await page.addInitScript(storedItems => Object.assign(localStorage, storedItems), items);
}

export async function openLabelPreview(app: AppDriver, code: string): Promise<void> {
  await app.openAsset(code);
  await app.pressButton('Label');
  await expect(app.getHeading('Label Preview')).toBeVisible();
}

export async function previewAllRows(app: AppDriver, assetCount: number): Promise<void> {
  await app.pressButton('Select assets');
  await app.pressButton('Select all');
  await app.waitForText(`${assetCount} selected`);
  await app.pressButton('Label');
  await expect(app.getHeading('Label Preview')).toBeVisible();
}

/** Previews all `assetCount` assets in the location of the asset with `firstCode`. */
export async function openBatchPreview(
  app: AppDriver,
  { firstCode, assetCount }: { firstCode: string; assetCount: number },
): Promise<void> {
  await app.openLocationList(firstCode);
  await previewAllRows(app, assetCount);
}

export async function selectPaper(app: AppDriver, paperName: string): Promise<void> {
  await app.pressButton(/^Paper:/);
  await app.selectOption(paperName);
  await expect(app.getHeading('Paper')).toBeHidden();
}
