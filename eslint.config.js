const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const SOURCE_DIRECTORY = 'apps/mobile/src';
const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  'benchmarks/*.spec.ts',
  'benchmarks/responseTimes/**',
  'dev/testing/**',
  'e2e/**',
];

const BUILTINS_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
].map((builtin) => ({ ...builtin, message: 'Hermes does not implement it.' }));

const HANDLERS_WITHOUT_ERROR = [
  'CatchClause[param=null]',
  'CallExpression[callee.property.name="catch"] > :function[params.length=0]',
].map((selector) => ({ selector, message: 'Rethrow the error, or pass it to reportError.' }));

const STYLE_OBJECT = `:matches(${[
  'CallExpression[callee.object.name="StyleSheet"]',
  'CallExpression[callee.name="createThemedStyles"]',
  'JSXAttribute[name.name=/[sS]tyle$/]',
]})`;
const METRIC_KEY =
  '/^(gap|.+Gap|padding.*|margin.*|.+Radius|inset|top|right|bottom|left|width|height|(min|max)(Width|Height))$/';
const NONZERO_NUMBER = 'Literal[raw=/^[1-9]/]';

const METRIC_LITERALS = [
  `${STYLE_OBJECT} Property[key.name=${METRIC_KEY}] > ${NONZERO_NUMBER}`,
  `${STYLE_OBJECT} Property[key.name=${METRIC_KEY}] > UnaryExpression > ${NONZERO_NUMBER}`,
  `JSXAttribute[name.name="size"] > JSXExpressionContainer > ${NONZERO_NUMBER}`,
].map((selector) => ({ selector, message: 'Use a value of theme/metrics, or a named constant.' }));

/** From top to bottom. A directory may import from its own layer and from those below it. */
const LAYERS = [
  ['screens', 'navigation'],
  ['components'],
  ['state'],
  ['workflows'],
  ['storage', 'api', 'services', 'i18n', 'theme'],
  ['domain'],
];

const toSourcePath = (directory) => `${SOURCE_DIRECTORY}/${directory}`;

const importZones = [
  ...LAYERS.map((layer, layerIndex) => ({
    target: layer.map(toSourcePath),
    // Only entry points import adapters.
    from: ['adapters', ...LAYERS.slice(0, layerIndex).flat()].map(toSourcePath),
    except: ['./generated'],
  })),
  { target: 'apps', from: 'dev' },
];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/dist',
    'apps/api',
    'apps/mobile/src/api/generated',
    'apps/mobile/src/storage/migrations',
    'dev/preview/public',
    'playwright-report',
    'test-results',
  ]),
  expoConfig,
  typescriptEslint.configs.recommended,
  prettierConfig,
  {
    settings: {
      'import/internal-regex': '^@(dev)?/',
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^\\.\\./\\.\\./(?!assets/)', message: 'Use @/ or @dev/.' }] },
      ],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript reports the same errors, much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: 'tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-restricted-properties': ['error', ...BUILTINS_MISSING_IN_HERMES],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: [`${SOURCE_DIRECTORY}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...HANDLERS_WITHOUT_ERROR, ...METRIC_LITERALS] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
