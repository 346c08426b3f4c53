import { toBuffer } from 'bwip-js';

import { denyCameraPermission } from '../../dev/automation/faults';
import { expect, test } from '../../dev/automation/fixtures';
import { featuredAssets } from '../../dev/sampleData/featuredAssets';

const { drill, laptop, minimal, monitor, multimeter, projector } = featuredAssets;

const ASSETS_BY_SYMBOLOGY = {
  QR: laptop,
  'Code 128': multimeter,
  'Code 39': minimal,
  'EAN-13': projector,
  'EAN-8': drill,
  'UPC-A': monitor,
  'Data Matrix': laptop,
};

test.beforeEach(({ app }) => app.signIn());

test.describe('with camera permission', () => {
  test.beforeEach(({ app }) => app.openTab('Scan'));

  for (const [symbology, expectedAsset] of Object.entries(ASSETS_BY_SYMBOLOGY)) {
    test(`decodes ${symbology} and opens the asset`, async ({ app }) => {
      await app.scanSampleLabel(symbology);

      await expect(app.getHeading(expectedAsset.name)).toBeVisible();
    });
  }

  test('decodes a symbol in an image file', async ({ app, page }) => {
    const buffer = await toBuffer({
      bcid: 'qrcode',
      text: drill.code,
      padding: 10,
      backgroundcolor: 'FFFFFF',
    });
    await app.pressButton('No webcam? Try a sample');

    await page
      .getByLabel('Choose an image')
      .setInputFiles({ name: 'label.png', mimeType: 'image/png', buffer });

    await expect(app.getHeading(drill.name)).toBeVisible();
  });

  test('offers both assets that share a scanned serial number', async ({ app }) => {
    await app.scanSampleLabel('Shared serial');

    await expect(app.getAssetRows('KIT-7731')).toContainText([
      'Sony 24–70 mm Lens',
      'Sony α7 IV Camera',
    ]);
  });

  test('says that no asset has an unknown code', async ({ app }) => {
    await app.scanSampleLabel('Unknown code');

    await expect(app.getHeading('No asset for code AST-999999')).toBeVisible();
  });

  test('suggests the asset whose code is in a scanned URL', async ({ app }) => {
    await app.scanSampleLabel('Old web link');

    await expect(app.getHeading('Did you mean')).toBeVisible();
    await expect(app.getAssetRows(laptop.code)).toBeVisible();
  });

  test('never requests a scanned URL', async ({ app, context }) => {
    const externalUrls: string[] = [];
    await context.route(
      url => url.hostname !== '127.0.0.1',
      route => {
        externalUrls.push(route.request().url());
        return route.abort();
      },
    );

    await app.scanSampleLabel('Old web link');
    await app.waitForText('No asset for code https://old.example');

    expect(externalUrls).toEqual([]);
  });
});

test.describe('without camera permission', () => {
  test.beforeEach(async ({ app, page }) => {
    await denyCameraPermission(page);
    await app.openTab('Scan');
  });

  test('opens the asset of a typed code', async ({ app }) => {
    await app.pressButton('Type a code');

    await app.submitCode(laptop.code);

    await expect(app.getHeading(laptop.name)).toBeVisible();
  });

  test('starts scanning once the permission is granted in the settings', async ({ app, page }) => {
    await app.pressButton('Open settings');

    await page.getByRole('switch', { name: 'Camera permission' }).check();
    await app.pressButton('Close');

    await expect(page.getByText('Point at a barcode or QR code')).toBeVisible();
  });
});
