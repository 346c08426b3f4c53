const UNTRANSPILED_PACKAGES = ['react-native', '@react-native', '@react-navigation', 'bwip-js'];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  moduleNameMapper: {
    // The package exports this entry point for `import` only, and Jest resolves with `require`.
    '^bwip-js/generic$': '<rootDir>/node_modules/bwip-js/dist/bwip-js-gen.mjs',
  },
  // The first screen test of a worker also transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
};
