import path from 'node:path';

import type { Page } from '@playwright/test';

import { test } from '../automation/fixtures';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

/** Longer than any of the app's transitions. */
const TRANSITION_TIMEOUT_MS = 300;

const HIDE_PREVIEW_CONTROLS_CSS = '.sample-label-button { display: none }';

export const MAIN_SCREEN_TAG = '@main';

/** Also captures a scenario on a tablet and at 200% text. */
export const MAIN_SCREEN = { tag: MAIN_SCREEN_TAG };

export interface ScreenshotOptions {
  insets: { top: number; bottom: number };
}

async function captureColorSchemes(page: Page, pathPrefix: string): Promise<void> {
  await page.mouse.move(0, 0);

  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
    await page.screenshot({
      path: `${pathPrefix}-${colorScheme}.png`,
      style: HIDE_PREVIEW_CONTROLS_CSS,
    });
  }
}

/** A test whose final screen is saved as screenshots/<device>/<title>-<light or dark>.png. */
export const defineScenario = test.extend<ScreenshotOptions>({
  insets: [{ top: 0, bottom: 0 }, { option: true }],

  app: async ({ app, page, context, insets }, provideFixture, testInfo) => {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

    await provideFixture(app);

    if (testInfo.status === 'passed') {
      await captureColorSchemes(
        page,
        path.join(OUTPUT_DIRECTORY, testInfo.project.name, testInfo.title),
      );
    }
  },
});
