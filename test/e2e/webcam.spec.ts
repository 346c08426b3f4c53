import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getLaunchOptions } from '../../dev/automation/chromium';
import { expect, test as base } from '../../dev/automation/fixtures';
import { featuredAssets } from '../../dev/sampleData/featuredAssets';
import { createQrVideo } from './support/createQrVideo';

const { laptop } = featuredAssets;

const test = base.extend({
  permissions: ['camera'],

  launchOptions: async ({ launchOptions }, provideFixture) => {
    const directory = await mkdtemp(path.join(tmpdir(), 'tagbeam-webcam-'));
    const videoPath = path.join(directory, 'label.y4m');
    await writeFile(videoPath, await createQrVideo(laptop.code));

    await provideFixture({ ...launchOptions, ...getLaunchOptions(videoPath) });

    await rm(directory, { recursive: true });
  },
});

test('opens the asset whose QR code is in the webcam’s picture', async ({ app }) => {
  await app.signIn();

  await app.openTab('Scan');

  await expect(app.getHeading(laptop.name)).toBeVisible();
});
