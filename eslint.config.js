const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const i18next = require('eslint-plugin-i18next');
const jest = require('eslint-plugin-jest');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** The directories of `src`, from the top layer down. A directory imports from no layer above its own. */
const LAYERS = [
  ['navigation', 'screens'],
  ['components', 'hooks'],
  ['store'],
  ['services'],
  ['db', 'api', 'export', 'platform'],
  ['i18n', 'theme'],
  ['domain'],
];

const toPaths = (directories) => directories.map((directory) => `src/${directory}`);

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toPaths(layer),
    from: toPaths(LAYERS.slice(0, index + 1).flat()),
    message: 'Imports run from screens to store, services, adapters and domain.',
  })),
  {
    target: toPaths(['navigation', 'screens', 'components', 'hooks']),
    from: toPaths(['db', 'api']),
    message: 'The UI reaches SQL and HTTP through the store.',
  },
  {
    target: [
      'src/App.tsx',
      'dev',
      ...toPaths(LAYERS.flat().filter((directory) => directory !== 'platform')),
    ],
    from: 'src/platform/expo',
    message: 'Only index.ts imports the Expo implementations.',
  },
  {
    target: ['src', 'index.ts'],
    from: ['dev', 'test', 'e2e'],
    message: 'The app must build without its development and test code.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'android',
    'ios',
    'server',
    'coverage',
    '**/*.generated.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // TypeScript checks these, and the rules parse every imported package to repeat the work.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    plugins: { '@typescript-eslint': typescript.plugin },
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': [
        'error',
        {
          allowForKnownSafeCalls: [
            { from: 'package', package: 'node:test', name: ['describe', 'it'] },
          ],
        },
      ],
      // Playwright requires a destructuring pattern as a fixture's first parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    // The picker is a component, and is built from the shared ones.
    ignores: [...TEST_FILES, 'src/platform/expo/picker/**'],
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message:
            'Import from lucide-react-native/icons/<name>: the barrel adds every icon to the bundle.',
        },
        ...['zod', 'zod/mini'].map((name) => ({
          name,
          message: 'Import from zod/v3: this entry point adds about 700 KB to the bundle.',
        })),
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXAttribute[name.name=/(label|title|message|placeholder|hint)$/i] > Literal[value=/[a-z]/i]`,
          message: 'Text that users see or hear comes from i18n.',
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    extends: [jest.configs['flat/recommended']],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*', 'fc.assert'] }],
    },
  },
  prettierConfig,
]);
