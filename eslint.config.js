const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const TOOLING = ['./dev', './test', './bench', './scripts'];

/** Imports point one way: contracts ← src/domain ← everything else. */
const zones = [
  { target: ['./app', './contracts', './server', './src', './web'], from: TOOLING },
  { target: './contracts', from: ['./app', './server', './src', './web'] },
  { target: ['./src/domain', './server', './web'], from: './src', except: ['./domain'] },
  { target: ['./app', './src'], from: ['./server', './web'] },
  { target: ['./server', './src', './web'], from: './app' },
  { target: './web', from: './server' },
  { target: './src/components/ui', from: ['./src/components/domain', './src/stores', './src/persistence'] },
];

module.exports = defineConfig([
  { ignores: ['dist', '.expo', '.data', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // These parse every imported package to learn what tsc already knows.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // These search every file for class components, which the app has none of.
      'react/no-direct-mutation-state': 'off',
      'react/require-render-return': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc reports these.
      '@typescript-eslint/no-redeclare': 'off',
      'import/no-unresolved': 'off',
      'react/no-this-in-sfc': 'off',
    },
  },
  {
    files: ['{app,contracts,server,src,web}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/^(__DEV__|NODE_ENV)$/]',
          message: 'Shipped code never asks whether it runs in development. Hand a stand-in in from dev/.',
        },
      ],
    },
  },
  {
    files: ['app/**', 'src/components/**'],
    ignores: ['src/components/ui/plain.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['View'],
          allowTypeImports: true,
          message: "The kit's is lighter in a browser.",
        },
      ],
    },
  },
  {
    files: ['contracts/**', 'src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(node:|react|expo|zustand|drizzle|fastify|pg$)', message: 'Rules run everywhere.' },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time from the context.' },
        { object: 'Math', property: 'random', message: 'Take new ids from the context.' },
      ],
    },
  },
]);
