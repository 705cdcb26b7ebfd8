import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const forbidImports = (files, group, message) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

export default [
  { ignores: ['**/dist/', '**/.expo/', 'data/'] },
  ...expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    // With no type checker, these are what catch a misspelt name.
    rules: {
      'import/named': 'error',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-undef': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { ignores: ['app/src/**', 'rules/src/**'], languageOptions: { globals: globals.node } },
  { files: ['app/tests/**'], languageOptions: { globals: globals.jest } },
  forbidImports(['rules/src/**'], ['node:*', 'react', 'pg'], 'Rules are pure functions.'),
  forbidImports(['app/src/screens/**', 'app/src/components/**'], ['**/services/*'], 'Reach services through a hook.'),
  forbidImports(['app/src/services/**'], ['react', '**/hooks/*', '**/providers/*'], 'Services know nothing of React.'),
];
