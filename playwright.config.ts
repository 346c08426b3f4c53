import { defineConfig } from '@playwright/test';

import { baseConfig } from './dev/automation/baseConfig';
import type { ContractOptions } from './test/contract/support/fixtures';

export default defineConfig<object, ContractOptions>(baseConfig, {
  testMatch: '*.spec.ts',
  projects: [
    { name: 'contract-fake', testDir: 'test/contract', use: { implementation: 'fake' } },
    { name: 'contract-server', testDir: 'test/contract', use: { implementation: 'server' } },
    { name: 'e2e', testDir: 'test/e2e' },
  ],
});
