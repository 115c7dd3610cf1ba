import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const TESTS = ['**/__tests__/**', '**/testing/**', 'e2e/**'];

// A server feature imports `platform` and the features before it, no others.
const SERVER_LAYERS = [
  'platform',
  'live',
  'accounts',
  'allowances',
  'videos',
  'companies',
  'subscriptions',
  'greetings',
  'threads',
  'moderation',
  'sends',
  'notices',
  'directory',
  'erasure',
  'cli',
];

// The same holds for the app's services.
const SERVICE_LAYERS = [
  'storage',
  'network',
  'api',
  'links',
  'billing',
  'handoff',
  'company',
  'clips',
  'upload',
  'outbox',
  'greetings',
  'threads',
  'recorder',
  'push',
  'sync',
  'session',
];

// Each app folder, with the folders that it must not import.
const APP_LAYERS = {
  'app/screens': ['app/navigation', 'store', 'services'],
  'app/components': ['app/navigation', 'app/screens', 'store', 'services'],
  hooks: ['app'],
  store: ['app', 'hooks'],
  services: ['app', 'hooks', 'store', 'styles'],
  utils: ['app', 'hooks', 'store', 'services'],
};

const inOrder = (folder, layers) =>
  layers.slice(0, -1).map((layer, index) => ({
    target: `${folder}/${layer}`,
    from: layers.slice(index + 1).map(later => `${folder}/${later}`),
  }));

const zones = [
  { target: './mobile', from: './server' },
  { target: './server', from: './mobile' },
  { target: './contract', from: ['./mobile', './server'] },
  ...inOrder('./server/src', SERVER_LAYERS),
  ...inOrder('./mobile/services', SERVICE_LAYERS),
  ...Object.entries(APP_LAYERS).map(([layer, barred]) => ({
    target: `./mobile/${layer}`,
    from: barred.map(folder => `./mobile/${folder}`),
  })),
];

const forbidImports = (names, message) => ({
  '@typescript-eslint/no-restricted-imports': [
    'error',
    { paths: names.map(name => ({ name, message, allowTypeImports: true })) },
  ],
});

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.cache',
    'data',
    'data-demo*',
    'mobile/ios',
    'mobile/android',
    'playwright-report',
    'test-results',
  ]),
  { files: ['mobile/**'], extends: [expo] },
  {
    plugins: {
      import: expo.find(config => config.plugins?.import).plugins.import,
    },
    settings: {
      'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
    },
    rules: {
      // The compiler checks these, and far faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx', '*.js', '{bin,scripts}/**/*.js'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.(png|ttf)$'] },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones },
      ],
    },
  },
  {
    files: ['mobile/**/*.ts', 'mobile/**/*.tsx'],
    ignores: TESTS,
    rules: forbidImports(
      ['zod', '@voicemail/contract/shapes', 'date-fns', '@expo/vector-icons'],
      'This adds too much to the web bundle. Import a narrower module.'
    ),
  },
  {
    files: ['mobile/services/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'react', message: 'Services hold no React.' },
      ],
    },
  },
  {
    files: ['mobile/{app,hooks,store}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/push/*', '!**/push/types'],
              message: 'The app knows only PushService.',
            },
          ],
        },
      ],
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  }
);
