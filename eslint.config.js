const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A layer may import the layers after it, never one before it. */
const LAYERS = [
  'routes',
  'pages',
  'components',
  'redux',
  'sync',
  'db',
  'api',
  'services',
  'domain',
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/**/testing/**'];

const layerZones = LAYERS.slice(1).flatMap((layer, index) =>
  LAYERS.slice(0, index + 1).map((upperLayer) => ({
    target: `src/${layer}`,
    from: `src/${upperLayer}`,
    except: upperLayer === 'routes' ? ['./params.ts'] : [],
  })),
);

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
].map((entry) => ({ ...entry, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', '**/*.gen.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', 'src/**', 'web/src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['index.ts', 'src', 'web/src'], from: ['dev', 'src/testing'] },
            {
              target: ['src/App.tsx', ...LAYERS.map((layer) => `src/${layer}`)],
              from: 'src/infrastructure',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'crypto', 'Buffer', 'document', 'window', 'localStorage'],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: 'Browser stand-ins belong in dev/.',
        },
      ],
    },
  },
  {
    // Playwright requires a destructuring pattern as a fixture's first parameter.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off' },
  },
]);
