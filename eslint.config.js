import expo from 'eslint-config-expo/flat.js';
import {defineConfig, globalIgnores} from 'eslint/config';

const sources = ['{domain,server,app}/src/**/*.{ts,tsx}', 'app/*.{ts,tsx}'];

// In the app, a layer imports only from those after it.
const layers = [
  'navigation',
  'features',
  'components',
  'store',
  'services',
  'utils',
];
const upwardImports = layers.slice(1).map((layer, index) => ({
  target: `app/src/${layer}`,
  from: layers.slice(0, index + 1).map(above => `app/src/${above}`),
  message: `Imports run ${layers.join(' → ')}.`,
}));

export default defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.cache',
    '**/coverage',
    '**/test-results',
    '**/playwright-report',
    'app/ios',
    'app/android',
    'data',
    '.demo-data',
  ]),
  expo,
  {
    settings: {react: {version: '19.2'}, 'import/ignore': ['node_modules']},
    // The compiler checks these, and much faster.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map(rule => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // Two short imports from one file may stand for one of many lines.
      'import/no-duplicates': 'off',
      // A zod schema and its type share a name.
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: {
      globals: {__dirname: 'readonly', Buffer: 'readonly', jest: 'readonly'},
    },
  },
  {
    files: sources,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...upwardImports,
            {target: 'app', from: 'server'},
            {target: 'server', from: 'app'},
            {target: 'domain', from: ['app', 'server']},
          ],
        },
      ],
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    ignores: ['app/src/utils/theme.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours live in utils/theme.ts.',
        },
      ],
    },
  },
  {
    // Outside the app, `use` is Playwright's and nothing is a hook.
    ignores: ['app/**'],
    rules: Object.fromEntries(
      expo
        .flatMap(({rules = {}}) => Object.keys(rules))
        .filter(rule => /^(react|expo)/.test(rule))
        .map(rule => [rule, 'off']),
    ),
  },
  {
    files: ['app/test/**'],
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
]);
