const js = require('@eslint/js');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

const benchPackage = require('./bench/package.json');

const TOOLING = {
  regex: '(^|/)(dev|test|e2e|bench)/',
  message: 'Product code must not import development or test code.',
};

const DEVICE_MODULES = {
  regex:
    '^(expo-(?!font$|status-bar$)|@react-native-community/|@react-native-async-storage/|react-native-(maps|view-shot)$|@services/device/)',
  message: 'Only src/services/device imports native modules. Use the injected services.',
};

const PARENT_DIRECTORIES = {
  regex:
    '^(\\.\\./)+(components|context|hooks|i18n|navigation|repositories|screens|services|sync|themes)/',
  message: 'Import another layer through its @directory alias.',
};

const REACT = { regex: '^react', message: 'This layer runs outside React.' };
const USER_INTERFACE_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'context'];

function forbidLayers(...layers) {
  return {
    regex: `^@(${layers.join('|')})/`,
    message: 'Data flows one way: screen, hook, repository, outbox, sync.',
  };
}

function restrictImports(files, ...patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function restrictAppImports(files, ...patterns) {
  return restrictImports(files, TOOLING, DEVICE_MODULES, PARENT_DIRECTORIES, ...patterns);
}

module.exports = defineConfig([
  globalIgnores(['output', 'android', 'ios', '**/.expo', 'src/services/api/schema.d.ts']),
  js.configs.recommended,
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'jsconfig.json' } } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.js', '{server,dev,test,e2e,bench,plugins}/**', 'domain/test/**'],
    languageOptions: { globals: globals.node },
    // These rules concern code that Metro bundles.
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['bench/**'],
    // Only a benchmark run needs these packages, so they may not be installed.
    rules: {
      'import/no-unresolved': ['error', { ignore: Object.keys(benchPackage.dependencies) }],
    },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['src/**', 'domain/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement toSorted.' },
        { property: 'groupBy', message: 'Hermes does not implement groupBy.' },
        { property: 'formatToParts', message: 'Hermes on iOS does not implement formatToParts.' },
      ],
    },
  },
  restrictAppImports(['src/**']),
  restrictAppImports(
    ['src/{screens,navigation}/**'],
    forbidLayers('repositories', 'sync', 'services'),
  ),
  restrictAppImports(
    ['src/components/**'],
    forbidLayers('screens', 'navigation', 'repositories', 'sync', 'services'),
  ),
  restrictAppImports(
    ['src/{hooks,context}/**'],
    forbidLayers('screens', 'navigation', 'components'),
  ),
  restrictAppImports(['src/{sync,services}/**'], REACT, forbidLayers(...USER_INTERFACE_LAYERS)),
  restrictAppImports(
    ['src/repositories/**'],
    REACT,
    forbidLayers(...USER_INTERFACE_LAYERS, 'sync', 'services/api'),
  ),
  restrictImports(
    ['src/services/device/**'],
    TOOLING,
    forbidLayers('repositories', 'sync', 'screens'),
  ),
  restrictImports(['index.js', 'server/src/**'], TOOLING),
  restrictImports(['server/src/services/**'], TOOLING, {
    regex: '/routes/',
    message: 'Services must not import routes.',
  }),
  restrictImports(['server/src/repositories/**'], TOOLING, {
    regex: '/(routes|services)/',
    message: 'Repositories must not import routes or services.',
  }),
  restrictImports(['domain/src/**'], TOOLING, {
    regex: '^[^.]',
    message: 'domain has no dependencies: the app and the server both load it.',
  }),
]);
