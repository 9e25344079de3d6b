const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const reactNative = require('eslint-plugin-react-native');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'benchmarks/**'];

/** The layers of mobile/src, top first. A layer imports only from those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'tasks',
  'stores',
  'services',
  'platform',
];

const DEV_IMPORTS = { regex: '(^|/)(dev|tests)(/|$)', message: 'Release code cannot import this.' };
const DATA_ACCESS_IMPORTS = {
  regex: '^(firebase|@react-native-async-storage)/',
  message: 'Only services/ and platform/ call Firebase or AsyncStorage.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

const layerBoundaries = LAYERS.map((layer, layerIndex) =>
  restrictImports(
    [`mobile/src/${layer}/**`],
    [
      ...LAYERS.slice(0, layerIndex).map((upperLayer) => ({
        regex: `^(@/|(\\.\\./)+)${upperLayer}/`,
        message: `${layer}/ cannot import from ${upperLayer}/.`,
      })),
      ...(layerIndex < LAYERS.indexOf('services') ? [DATA_ACCESS_IMPORTS] : []),
    ],
  ),
);

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'functions/lib', 'screenshots', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      // tsc and the bundlers check these, and much faster.
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-empty': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@streamside/**', group: 'external', position: 'after' },
            { pattern: '@/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescript.configs.eslintRecommended.rules,
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      globals: Object.fromEntries(
        ['__dirname', 'jest', 'afterEach', 'beforeEach', 'afterAll'].map((name) => [name, false]),
      ),
    },
  },
  {
    files: ['mobile/src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { 'react-native': reactNative },
    rules: {
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
      'react-native/no-raw-text': ['error', { skip: ['AppText', 'Caption'] }],
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: ['{mobile,domain,functions}/src/**'],
    ignores: TEST_FILES,
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  restrictImports(['mobile/**', 'functions/**'], []),
  restrictImports(
    ['domain/**'],
    [{ regex: '^(@/|react|expo|firebase)', message: 'domain/ is pure TypeScript.' }],
  ),
  ...layerBoundaries,
]);
