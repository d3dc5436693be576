import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TOOLING_DIRECTORIES = ['./dev', './e2e', './benchmarks'];

// Imports point one way: dev → mobile, server → engine.
const IMPORT_ZONES = [
  { target: './engine', from: ['./mobile', './server', ...TOOLING_DIRECTORIES] },
  { target: './mobile', from: ['./server', ...TOOLING_DIRECTORIES] },
  { target: './server', from: ['./mobile', ...TOOLING_DIRECTORIES] },
  { target: ['./mobile/src', './server/src'], from: './engine', except: ['./src/index.js'] },
];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/test-results']),
  expoConfig,
  {
    settings: {
      'import/resolver': {
        node: { extensions: ['.js', '.ios.js', '.json'], preserveSymlinks: false },
      },
    },
    rules: {
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-extraneous-dependencies': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-undef': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['{server,dev,e2e,benchmarks,.ci}/**', '*/test/**', '**/*.config.js', '**/*.cjs'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['mobile/test/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['engine/src/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*', 'react*', 'expo*'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector: '[callee.name=/^(Date|moment)$/][arguments.length=0]',
          message: 'Use context.now.',
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Use context.now.' },
        { object: 'Math', property: 'random', message: 'Use context.createId.' },
      ],
    },
  },
]);
