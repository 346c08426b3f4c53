const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** No bundle needs these, and crawling them slows Metro's start and uses up file watchers. */
const IGNORED_DIRECTORIES = [
  'android',
  'build',
  'coverage',
  'ios',
  'screenshots',
  'server',
  'test-results',
  'vendor',
];

function createDirectoryPattern(directoryName) {
  const directoryPath = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${directoryPath.replace(/\W/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...IGNORED_DIRECTORIES.map(createDirectoryPattern),
    ],
  },
});
