import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** A layer may import only from the layers after it. */
const LAYERS = [
  'app',
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'services',
  'domain',
  'types',
];

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-print',
  'react-native-share',
  'react-native-view-shot',
  'react-native-vision-camera',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(upperLayer => `./src/${upperLayer}`),
  message: `Imports run one way: ${LAYERS.join(' → ')}.`,
}));

export default defineConfig(
  globalIgnores(['android', 'build', 'ios', 'server', 'vendor', 'src/types/api.generated.ts']),
  js.configs.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.strict],
  },
  {
    name: 'source',
    files: ['App.tsx', '{src,dev,scripts}/**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommendedTypeCheckedOnly, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    name: 'import boundaries',
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx'] })] },
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: '.', from: ['./dev', './server', './test'] }] },
      ],
    },
  },
  {
    name: 'device boundary',
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['src/services/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: [...DEVICE_LIBRARIES, '**/services/native/*', '../native/*', './native/*'],
              message: 'Use the interface in src/services/device through useDependencies().',
            },
          ],
        },
      ],
    },
  },
  {
    name: 'jest tests',
    files: ['test/**/*.test.{ts,tsx}'],
    extends: [jest.configs['flat/recommended']],
  },
);
