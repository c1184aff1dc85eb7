import reactNative from '@react-native/eslint-config/flat';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.*', '**/*.spec.*', '**/testing/**', 'e2e/**'];

/** Globals that Chromium has and a phone lacks. */
const browserOnly = ['window', 'document', 'navigator', 'localStorage', 'location', 'indexedDB'];

export default [
  { ignores: ['**/dist', '**/build', '**/test-results', '.data', 'app/android', 'app/ios'] },
  ...reactNative
    .map(config => ({ ...config, files: ['app/**/*.{ts,tsx}'] }))
    .filter(config => !config.plugins?.['ft-flow'] && !config.plugins?.['@typescript-eslint']),
  ...typescript.configs.recommended,
  {
    rules: {
      curly: 'off',
      'no-void': 'off',
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['app/src/**'],
    ignores: ['**/*.web.*', ...tests],
    rules: { 'no-restricted-globals': ['error', ...browserOnly], 'no-console': 'error' },
  },
  {
    files: ['**/*.js', '**/*.cjs', ...tests],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
];
