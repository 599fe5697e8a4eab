const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

// A layer imports only from the layers after it.
const LAYERS = ['app', 'components', 'stores', 'services', 'domain'];
const PRODUCTION_FILES = ['index.js', ...[...LAYERS, 'styles'].map((name) => `${name}/**/*.js`)];

const LAYER_ZONES = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index).map((upperLayer) => ({ target: layer, from: upperLayer })),
);
const TOOLING_ZONES = ['dev', 'test', 'e2e'].map((directory) => ({
  target: ['index.js', 'styles', ...LAYERS],
  from: directory,
}));

const MISSING_ON_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'formatRange' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Iterator' },
  ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement this.' }));

const TEXT_ATTRIBUTES = [
  'title',
  'subtitle',
  'label',
  'message',
  'placeholder',
  '.*Label',
  '.*Hint',
];

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', 'ios', 'android', 'server', 'playwright-report']),
  expoConfig,
  prettierConfig,
  { rules: { 'no-empty': 'error', 'prefer-const': 'error' } },
  {
    files: PRODUCTION_FILES,
    ignores: ['**/*.test.js'],
    plugins: { i18next },
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...LAYER_ZONES, ...TOOLING_ZONES] }],
      'no-restricted-globals': ['error', '__DEV__', 'process'],
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: [...TEXT_ATTRIBUTES, 'aria-label', 'error', 'hint'] },
          callees: { include: ['String'] },
        },
      ],
    },
  },
  {
    files: ['domain/**/*.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '*i18next'] }] },
  },
  {
    files: ['**/*.test.js', 'test/**/*.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', 'config/**', 'scripts/**', 'e2e/**', 'bench/**'],
    languageOptions: { globals: globals.node },
  },
]);
