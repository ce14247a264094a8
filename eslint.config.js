const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const NATIVE_SERVICE_MODULES = [
  'expo-*',
  '!expo-font',
  '!expo-status-bar',
  '@react-native-ml-kit/*',
];

/** Each zone forbids `target` from importing `from`, so imports run in one direction. */
const IMPORT_ZONES = [
  { target: ['./src', './index.ts'], from: ['./dev', './__tests__'] },
  { target: './src/screens', from: './src/navigation', except: ['./routes.ts'] },
  { target: './src/stores', from: ['./src/navigation', './src/screens', './src/components'] },
  {
    target: './src/services',
    from: ['./src/navigation', './src/screens', './src/components', './src/stores'],
  },
  { target: './src/components', from: ['./src/navigation', './src/screens', './src/stores'] },
  { target: './src/screens', from: './src/services/database' },
  {
    target: ['./src/navigation', './src/screens', './src/components', './src/stores'],
    from: './src/services/device',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'coverage', 'test-results']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      // The type checker covers these, and they parse every dependency.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}', 'modules/**/*.ts', 'dev/**/*.{ts,tsx}'],
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      // Names and numbers must never reach a log, and the app never uses the network.
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/services/device/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ group: NATIVE_SERVICE_MODULES }] }],
    },
  },
]);
