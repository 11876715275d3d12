const {readdirSync} = require('node:fs');
const js = require('@eslint/js');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const {defineConfig, globalIgnores} = require('eslint/config');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

const BROWSER_APP_FILES = [
  'dev/preview/index.js',
  'dev/preview/*.jsx',
  'dev/fakes/app/**/*.{js,jsx}',
];
const APP_FILES = [
  'index.js',
  'App.jsx',
  'src/**/*.{js,jsx}',
  ...BROWSER_APP_FILES,
];
const SHIPPED_FILES = [
  'index.js',
  'App.jsx',
  '{src,common,server/src}/**/*.{js,jsx}',
];
const TEST_FILES = ['**/*.test.{js,jsx}', '**/__tests__/**/*.{js,jsx}'];

const IMPORT_BOUNDARIES = [
  {
    target: '.',
    from: ['./dev', './e2e', './bench', './scripts'],
    message: 'Shipped code must not import development tooling.',
  },
  {
    target: ['./index.js', './App.jsx', './src', './common'],
    from: './server',
    message: 'Code that both sides need belongs in common/.',
  },
  {
    target: ['./server', './common'],
    from: './src',
    message: 'Code that both sides need belongs in common/.',
  },
  {
    target: ['./App.jsx', './src/!(platform)/**/*'],
    from: './src/platform',
    message: 'Only index.js imports adapters. Call usePlatform().',
  },
  {
    target: './src/!(screens|navigation)/**/*',
    from: './src/screens',
    message: 'Only navigators import screens.',
  },
  {
    target: ['./src/services', './src/store'],
    from: ['./src/components', './src/hooks', './src/navigation'],
    message: 'Services and the store must not depend on the interface.',
  },
  {
    target: './server/src/modules/*/!(index).js',
    from: './server/src/modules/*/{routes,jobs}.js',
    message: 'Routes and jobs call operations, never the reverse.',
  },
  ...readdirSync(`${__dirname}/server/src/modules`).map(moduleName => ({
    target: `./server/src/modules/!(${moduleName})/**/*`,
    from: `./server/src/modules/${moduleName}`,
    except: ['./index.js'],
    message: 'Import another module through its index.js.',
  })),
];

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'build', 'coverage', 'test-results']),
  {files: APP_FILES, extends: [reactNativeConfig]},
  {
    files: APP_FILES,
    rules: {
      'react/react-in-jsx-scope': 'off',
      'no-catch-shadow': 'off',
      'no-undef': 'error',
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    ignores: APP_FILES,
    extends: [js.configs.recommended],
    languageOptions: {globals: globals.node},
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'prefer-const': 'error',
    },
  },
  {
    files: [
      ...BROWSER_APP_FILES,
      '**/public/**/*.js',
      '{e2e,dev/screenshots}/**/*.js',
    ],
    languageOptions: {globals: globals.browser},
  },
  {
    files: TEST_FILES.map(pattern => `src/${pattern}`),
    languageOptions: {globals: {...globals.jest, ...globals.node}},
  },
  {
    files: ['**/*.{js,jsx}'],
    plugins: {import: importPlugin},
    settings: {
      'import/extensions': ['.js', '.jsx'],
      'import/ignore': ['node_modules'],
      'import/resolver': {node: {extensions: ['.js', '.jsx']}},
    },
    rules: {
      'import/named': 'error',
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'import/no-duplicates': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {basePath: __dirname, zones: IMPORT_BOUNDARIES},
      ],
    },
  },
]);
