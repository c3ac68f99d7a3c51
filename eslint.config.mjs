import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];
const SOURCE = 'apps/mobile/src';

/** The directories of `src/`, each with the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  screens: [],
  features: ['screens'],
  components: ['screens', 'features', 'navigation', 'services', 'store'],
  services: ['screens', 'features', 'navigation', 'components', 'store'],
  store: ['screens', 'features', 'navigation', 'components'],
  theme: ['screens', 'features', 'navigation', 'components', 'services', 'store'],
  locales: ['screens', 'features', 'navigation', 'components', 'services', 'store'],
};

const DEV_IMPORT = { regex: '(^|/)dev(/|$)', message: 'src/ must not import dev/.' };
const RAW_TEXT_IMPORT = {
  name: 'react-native',
  importNames: ['Text', 'Alert'],
  message: 'Use Text and Dialog from components/.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: [RAW_TEXT_IMPORT], patterns: [DEV_IMPORT, ...patterns] }],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/output', 'apps/mobile/{assets/data,android,ios}']),
  expoConfig,
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescript.configs.recommended] },
  {
    // tsc already resolves every import and checks every imported name.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: [`${SOURCE}/**`, 'packages/core/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced', 'groupBy', 'Segmenter'].map((property) => ({
          property,
          message: `Hermes has no ${property}.`,
        })),
      ],
    },
  },
  restrictImports([`${SOURCE}/**`, 'apps/mobile/index.ts'], []),
  ...Object.entries(FORBIDDEN_IMPORTS).map(([directory, forbiddenDirectories]) =>
    restrictImports(
      [`${SOURCE}/${directory}/**`],
      forbiddenDirectories.map((forbiddenDirectory) => ({
        regex: `^(\\.\\./)+${forbiddenDirectory}(/|$)`,
        message: `${directory}/ must not import ${forbiddenDirectory}/.`,
      })),
    ),
  ),
  {
    files: ['packages/core/src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|expo|@expo|@react|@inkgrid/)|/apps/', message: 'core is framework-free.' },
          ],
        },
      ],
    },
  },
);
