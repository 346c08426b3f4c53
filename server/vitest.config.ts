import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    // No module keeps state, and importing the libraries again for each file is slow.
    isolate: false,
    restoreMocks: true,
    unstubEnvs: true,
    // Tests create databases and start processes, which can take long on a loaded machine.
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
