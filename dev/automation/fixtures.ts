import { expect, test as base } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { getRunUrl } from './runEnvironment';

export interface AppOptions {
  /** The phone's text size setting: 2 is 200%. */
  textScale: number;
}

export const test = base.extend<AppOptions & { app: AppDriver }>({
  textScale: [1, { option: true }],

  app: async ({ page, textScale }, provideFixture) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));

    const appUrl = `${getRunUrl('E2E_PREVIEW_URL')}/app?textScale=${textScale}`;
    await provideFixture(new AppDriver(page, appUrl));

    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
