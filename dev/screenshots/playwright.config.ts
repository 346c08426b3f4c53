import { defineConfig } from '@playwright/test';

import { baseConfig } from '../automation/baseConfig';
import type { AppOptions } from '../automation/fixtures';
import { MAIN_SCREEN_TAG, type ScreenshotOptions } from './defineScenario';

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const TABLET = { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } };

const mainScreens = new RegExp(MAIN_SCREEN_TAG);

export default defineConfig<AppOptions & ScreenshotOptions>(baseConfig, {
  testDir: 'scenarios',
  testMatch: '*.ts',
  reporter: 'dot',
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'phone', use: PHONE },
    { name: 'small-phone', use: SMALL_PHONE },
    { name: 'tablet', use: TABLET, grep: mainScreens },
    { name: 'large-text', use: { ...PHONE, textScale: 2 }, grep: mainScreens },
  ],
});
