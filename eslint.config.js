import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import globals from 'globals';

const forbidImports = (files, directories) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ regex: `^(\\.\\.?/)+(${directories.join('|')})/` }] },
    ],
  },
});

// The browser preview and Node have these. Hermes lacks them, or supports them only in part.
const HERMES_MESSAGE = 'Not reliably available on Hermes.';
const forbidOnHermes = entries => [
  'error',
  ...entries.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
];

const PHONE_RUNTIME_CONFIG = {
  files: ['index.js', 'App.jsx', 'src/**', 'common/**'],
  rules: {
    'no-restricted-globals': forbidOnHermes(
      ['document', 'Intl', 'navigator', 'URL', 'URLSearchParams', 'window'].map(
        name => ({ name }),
      ),
    ),
    'no-restricted-properties': forbidOnHermes([
      ...[
        'isWellFormed',
        'throwIfAborted',
        'toLocaleDateString',
        'toLocaleTimeString',
        'toSorted',
        'toWellFormed',
      ].map(property => ({ property })),
      { object: 'AbortSignal' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Promise', property: 'withResolvers' },
    ]),
    'no-restricted-syntax': [
      'error',
      {
        selector:
          ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > LogicalExpression[operator="&&"]:matches([left.name=/[cC]ount$/], [left.property.name=/^length$|[cC]ount$/])',
        message:
          'A 0 renders as text outside <Text>, which is an error on a phone.',
      },
    ],
    'react-native/no-raw-text': 'error',
  },
};

export default [
  { ignores: ['android', 'ios', '.cache', 'test-results'] },
  js.configs.recommended,
  ...reactNative,
  {
    languageOptions: { globals: globals.es2024 },
    rules: {
      'max-lines': ['error', { max: 300, skipBlankLines: true }],
      'no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['server/**', 'dev/**', 'test/**', 'bench/**', '*.config.*'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['dev/browser/**', 'test/e2e/**', 'test/screens/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['test/app/**', 'test/server/**'],
    languageOptions: { globals: globals.jest },
  },
  // Playwright's expect takes a message argument.
  {
    files: ['test/e2e/**', 'test/screens/**'],
    rules: { 'jest/valid-expect': 'off' },
  },
  PHONE_RUNTIME_CONFIG,
  forbidImports(
    ['index.js', 'App.jsx', 'src/native/**'],
    ['server', 'dev', 'test'],
  ),
  {
    ...forbidImports(['src/**'], ['server', 'dev', 'test', 'native']),
    ignores: ['src/native/**'],
  },
  forbidImports(['server/**'], ['src', 'dev', 'test']),
  forbidImports(['common/**'], ['src', 'server', 'dev', 'test']),
];
