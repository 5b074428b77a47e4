const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TESTS = ['**/*.test.{ts,tsx}', 'tests/**'];

// A folder imports only from its own layer and the ones after it.
const PHONE_LAYERS = [['app'], ['components', 'hooks'], ['stores', 'services'], ['constants', 'domain']];
const SERVER_LAYERS = [
  ['server/routes', 'server/workers'],
  ['server/actions'],
  ['server/models', 'server/adapters'],
  ['domain'],
];
const oneWay = (layers) =>
  layers.slice(1).map((layer, index) => ({ target: layer, from: layers.slice(0, index + 1).flat() }));

module.exports = defineConfig([
  { ignores: ['dist', 'android', 'ios', '.expo', 'test-results'] },
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // The compiler and the bundler already check these, many times faster.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-duplicates': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      // A zod schema and its type share a name.
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...oneWay(PHONE_LAYERS),
            ...oneWay(SERVER_LAYERS),
            { target: PHONE_LAYERS.flat(), from: 'server' },
            { target: 'server', from: PHONE_LAYERS.flat().filter((folder) => folder !== 'domain') },
          ],
        },
      ],
    },
  },
  {
    // A half-built query's type is Kysely's to infer.
    files: ['server/models/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['domain/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*', 'react*', 'expo*', '@/*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
      ],
    },
  },
]);
