const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{js,jsx}', '**/testing/**', '**/testing.{js,jsx}'];

// Imports run one way. Each zone lists what `target` must not import.
const IMPORT_ZONES = [
  { target: ['./index.js', './src', './server', './domain'], from: ['./dev', './e2e', './bench'] },
  { target: './domain', from: ['./src', './server'] },
  { target: './src', from: ['./server', './src/testing'] },
  { target: './server', from: ['./src', './server/testing'] },
  { target: './src/screens', from: './src/navigation' },
  { target: './src/components', from: ['./src/navigation', './src/screens'] },
  {
    target: ['./src/services', './src/theme', './src/utils'],
    from: ['./src/navigation', './src/screens', './src/components'],
  },
  {
    target: './server/src/features/*/*[qQ]ueries.js',
    from: [
      './server/src/features/*/jobs.js',
      './server/src/features/*/*[sS]ervice.js',
      './server/src/features/*/*[rR]outes.js',
    ],
  },
  {
    target: ['./server/src/features/*/*[sS]ervice.js', './server/src/features/*/jobs.js'],
    from: './server/src/features/*/*[rR]outes.js',
  },
  { target: './server/src/features/!(account)/*', from: './server/src/features/account/*' },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/test-results/', 'android/', 'ios/'] },
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      // Playwright reads a fixture's dependencies from its first parameter, which may be empty.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', ['external', 'internal'], 'parent', ['sibling', 'index']],
        },
      ],
      // React Native text is not HTML.
      'react/no-unescaped-entities': 'off',
    },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    // The zones do not apply to an import by workspace name.
    files: ['index.js', '{domain,server,src}/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['@bilberry/*', '!@bilberry/domain'] }],
    },
  },
  {
    files: ['*.config.js', '{bench,dev,domain,e2e,server}/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
    // These files run in Node, where no bundler inlines environment variables.
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['src/**/*.test.{js,jsx}', 'src/**/testing/**', 'src/**/testing.{js,jsx}'],
    languageOptions: { globals: globals.jest },
  },
]);
