import {readdirSync} from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import {defineConfig, globalIgnores} from 'eslint/config';

const sources = ['{domain,server,app}/src/**/*.{ts,tsx}', 'app/*.{ts,tsx}'];

// A layer imports only from those after it.
const appLayers = [
  'navigation',
  'features',
  'components',
  'store',
  'services',
  'utils',
];
const serverLayers = ['features', 'books', 'scope', 'db'];
const upwardImports = (root, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: `${root}/${layer}`,
    from: layers.slice(0, index + 1).map(above => `${root}/${above}`),
    message: `Imports run ${layers.join(' → ')}.`,
  }));

const foldersIn = path =>
  readdirSync(new URL(path, import.meta.url), {withFileTypes: true})
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);

const appFeatures = foldersIn('app/src/features');
const importsPastAnIndex = appFeatures.map(feature => ({
  target: `app/src/features/${feature}`,
  from: 'app/src/features',
  except: [`./${feature}`, ...appFeatures.map(other => `./${other}/index.ts`)],
  message: 'Import another feature through its index.ts.',
}));

// On the server, other features may import only these, and each of these only those after it.
const sharedFeatures = [
  'counts',
  'deliveries',
  'ordering',
  'feedback',
  'shifts',
  'menu',
  'feed',
  'staff',
  'stock',
  'photos',
  'auth',
];
const cyclesOfFeatures = foldersIn('server/src/features').map(feature => ({
  target: `server/src/features/${feature}`,
  from: 'server/src/features',
  except: [
    feature,
    ...sharedFeatures.slice(sharedFeatures.indexOf(feature) + 1),
  ].map(name => `./${name}`),
  message: `Features import each other only along ${sharedFeatures.join(' → ')}.`,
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
            ...upwardImports('app/src', appLayers),
            ...upwardImports('server/src', serverLayers),
            ...importsPastAnIndex,
            ...cyclesOfFeatures,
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
