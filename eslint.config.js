import { createRequire } from 'node:module';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';
import noFormatNames from './scripts/support/noFormatNames.js';

// An `import` would warn that app/ is not a package of ES modules.
const { ROUTES } = createRequire(import.meta.url)('./app/src/constants/routes.constants.js');

const forbidImports = (files, group, message) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

const NOT_ON_A_PHONE = 'Hermes or React Native may lack this. Browser code belongs in a .web file.';
const BROWSER_ONLY = ['window', 'document', 'navigator', 'location', 'localStorage', 'crypto'];
const BEYOND_HERMES = [
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
  ...['formatRange', 'formatToParts', 'fromAsync', 'groupBy', 'toSorted'].map((property) => ({ property })),
];

// Each may import only those before it.
const SERVER_LAYERS = ['courses', 'rounds', 'tournaments', 'series'];
const WRITES_A_ROUND = '/(insert into|update|delete from) (rounds|round_players|score_writes)/';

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
  {
    // Jest and the browser have all of these, so no test would notice one.
    files: ['app/src/**', 'rules/src/**'],
    ignores: ['**/*.web.*', 'app/src/{config/index.js,helpers/Device/download.helper.js}'],
    rules: {
      'no-restricted-globals': ['error', ...BROWSER_ONLY.map((name) => ({ name, message: NOT_ON_A_PHONE }))],
      'no-restricted-properties': ['error', ...BEYOND_HERMES.map((use) => ({ ...use, message: NOT_ON_A_PHONE }))],
    },
  },
  {
    files: ['app/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "CallExpression[callee.object.name='navigation'][callee.property.name=/^(navigate|push|replace|popTo)$/] > Literal:first-child",
          message: 'Name the route by its constant in ROUTES.',
        },
        {
          selector: `MemberExpression[object.name='ROUTES'][property.name!=/^(${Object.keys(ROUTES).join('|')})$/]`,
          message: 'ROUTES has no such name.',
        },
      ],
    },
  },
  {
    files: ['{app,rules,server}/src/**'],
    ignores: ['rules/src/games/**'],
    plugins: { golf: { rules: { 'no-format-names': noFormatNames } } },
    rules: { 'golf/no-format-names': 'error' },
  },
  forbidImports(['rules/src/**'], ['node:*', 'react', 'pg'], 'Rules are pure functions.'),
  forbidImports(['app/src/screens/**', 'app/src/components/**'], ['**/services/**'], 'Reach services through a hook.'),
  forbidImports(
    ['app/src/services/**'],
    ['react', '**/hooks/**', '**/providers/**'],
    'Services know nothing of React.',
  ),
  ...SERVER_LAYERS.slice(0, -1).map((feature, level) =>
    forbidImports(
      [`server/src/features/${feature}/**`],
      SERVER_LAYERS.slice(level + 1).flatMap((higher) => [`../${higher}/*`, `../**/${higher}/*`]),
      'Features depend one way. Have app.js hand this one the function that it needs.',
    ),
  ),
  {
    files: ['server/src/features/{tournaments,series}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${WRITES_A_ROUND}], TemplateElement[value.raw=${WRITES_A_ROUND}]`,
          message: 'Change a round with the rules, and store it with saveRound.',
        },
      ],
    },
  },
];
