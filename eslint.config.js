const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Imports point down this list, never up. Route types are the one exception.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'context', 'stores', 'services', 'utils', 'data'];
const folder = layer => `./src/${layer}`;
const zone = (target, from, except) => ({ target: folder(target), from: folder(from), ...(except && { except }) });

const zones = [
  ...LAYERS.flatMap((layer, index) =>
    LAYERS.slice(0, index).map(above => zone(layer, above, above === 'navigation' && ['./routes.ts'])),
  ),
  ...['theme', 'types'].flatMap(layer => LAYERS.map(above => zone(layer, above))),
  ...['hooks', 'context', 'stores', 'services'].map(below => zone('components', below)),
  { ...zone('screens', 'services'), message: 'Screens reach services through hooks.' },
  { target: './src', from: './dev', message: 'Only the root may reach dev/, behind __DEV__.' },
];

// Browsers or Node have these, so neither the types nor a test would notice one missing from a phone.
const message = 'Hermes and Expo cannot be relied on to have it.';
const GLOBALS_PHONES_LACK = [
  'crypto',
  'document',
  'localStorage',
  'sessionStorage',
  'indexedDB',
  'location',
  'navigator',
  'window',
  'Buffer',
  'WebAssembly',
  'Worker',
  'Iterator',
  'CompressionStream',
  'DecompressionStream',
];
const METHODS_PHONES_LACK = ['toSorted', 'toBase64', 'toHex', 'throwIfAborted'];
const STATICS_PHONES_LACK = {
  Array: ['fromAsync'],
  Intl: ['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

module.exports = defineConfig([
  { ignores: ['dist/', 'dist-*/', '.expo/', 'test-results/', 'playwright-report/', 'ios/', 'android/'] },
  expo,
  { rules: { eqeqeq: 'error', 'prefer-const': 'error', 'import/no-named-as-default-member': 'off' } },
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: { __dirname: 'readonly', jest: 'readonly', beforeEach: 'readonly', Buffer: 'readonly' },
    },
  },
  { files: ['**/*.ts', '**/*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}', 'App.tsx'],
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.*'],
    // Logs must hold no patient data, so the app writes none.
    rules: { 'import/no-restricted-paths': ['error', { zones }], 'no-console': 'error' },
  },
  {
    files: ['src/**', 'App.tsx'],
    ignores: ['**/*.test.*', '**/*.web.*', 'src/services/device/download.ts'],
    rules: {
      'no-restricted-globals': ['error', ...GLOBALS_PHONES_LACK.map(name => ({ name, message }))],
      'no-restricted-properties': [
        'error',
        ...METHODS_PHONES_LACK.map(property => ({ property, message })),
        ...Object.entries(STATICS_PHONES_LACK).flatMap(([object, properties]) =>
          properties.map(property => ({ object, property, message })),
        ),
      ],
    },
  },
]);
