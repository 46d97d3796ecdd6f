const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

const APP_LAYERS = [
  'platform',
  'stores',
  'services',
  'hooks',
  'components',
  'screens',
  'navigation',
];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const DEVICE_FILES = [
  `{${APP_LAYERS},constants,utils}/**`,
  'packages/domain/src/**',
  'app.tsx',
  'index.ts',
];

const TOOLING_IMPORTS = {
  regex: '(^|/)(dev|test|e2e|bench|__tests__)/',
  message: 'Production code must not import development or test code.',
};

/** Restricts `files` to importing the app layers in `allowedLayers`, and types from `typeLayers`. */
function restrictLayer(files, allowedLayers, typeLayers = [], extraPatterns = []) {
  const layerPatterns = APP_LAYERS.filter((layer) => !allowedLayers.includes(layer)).map(
    (layer) => ({
      regex: `^(@|(\\.\\./)*\\.\\.)/${layer}/`,
      allowTypeImports: typeLayers.includes(layer),
      message: `${files} must not import ${layer}.`,
    }),
  );
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [TOOLING_IMPORTS, ...layerPatterns, ...extraPatterns] },
      ],
    },
  };
}

const HERMES_MESSAGE = 'Hermes does not implement this.';
const MISSING_INTL_CLASSES = [
  'DisplayNames',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      curly: ['error', 'multi-line'],
      'simple-import-sort/imports': 'error',
      // TypeScript checks these, and much faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },

  restrictLayer('{constants,utils}/**', []),
  restrictLayer('platform/**', ['platform']),
  restrictLayer('stores/**', ['stores']),
  restrictLayer('services/**', ['services', 'stores'], ['platform']),
  restrictLayer('hooks/**', ['hooks', 'services', 'stores'], ['platform', 'navigation']),
  restrictLayer('components/**', ['components', 'hooks'], ['platform', 'navigation', 'stores']),
  restrictLayer('screens/**', ['components', 'hooks'], ['navigation']),
  restrictLayer('{navigation/**,app.tsx,index.ts}', APP_LAYERS),
  restrictLayer(
    'apps/api/src/**/*.ts',
    [],
    [],
    [{ regex: '^@/', message: 'The API must not import the app.' }],
  ),
  restrictLayer(
    'packages/domain/src/**',
    [],
    [],
    [{ regex: '^(@/|node:|react|expo)', message: 'The domain package has no React, Node or I/O.' }],
  ),

  {
    files: DEVICE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: HERMES_MESSAGE }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'groupBy', message: HERMES_MESSAGE },
        { property: 'localeCompare', message: 'It is slow on Hermes. Compare search keys.' },
        ...MISSING_INTL_CLASSES.map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
