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
