import { defineConfig } from '@playwright/test';

import { baseConfig } from './dev/automation/baseConfig';

export default defineConfig(baseConfig, {
  testMatch: '*.spec.ts',
  projects: [{ name: 'e2e', testDir: 'test/e2e' }],
});
