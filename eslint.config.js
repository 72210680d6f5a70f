const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const VIEW_LAYERS = ['components', 'hooks', 'theme', 'store', 'domain'];
const ALLOWED_IMPORTS_BY_LAYER = {
  navigation: ['screens', ...VIEW_LAYERS],
  screens: VIEW_LAYERS,
  components: VIEW_LAYERS,
  hooks: VIEW_LAYERS,
  sync: ['store', 'domain'],
  store: ['domain'],
  services: ['domain'],
  domain: [],
  theme: [],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS_BY_LAYER).map(([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [...new Set([layer, ...allowedLayers])].map((name) => `./${name}`),
  })),
  { target: './src/components/ui', from: './src/store' },
  { target: './functions', from: './src', except: ['./domain'] },
  { target: ['./src', './functions', './index.js'], from: ['./dev', './test'] },
];

const TEST_FILES = ['**/*.test.{js,jsx}', 'test/**'];

module.exports = [
  { ignores: ['dist', 'screenshots', '**/functions/lib', 'dev/.build', '**/.expo', 'ios', 'android'] },
  ...expoConfig,
  {
    rules: {
      'import/named': 'error',
      // These two parse every imported package and triple the lint time.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      curly: 'error',
      eqeqeq: 'error',
    },
  },
  {
    files: ['src/**/*.{js,jsx}', 'functions/src/**/*.js', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['src/**/*.{js,jsx}'],
    ignores: ['src/services/**', ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', { patterns: ['firebase/*', '@firebase/*'] }] },
  },
  {
    files: ['*.js', '{dev,functions,benchmarks,plugins,test}/**/*.{js,jsx,mjs}', '**/*.test.{js,jsx}'],
    languageOptions: { globals: globals.node },
  },
  { files: ['**/*.test.{js,jsx}', 'test/**/*.{js,jsx}'], languageOptions: { globals: globals.jest } },
];
