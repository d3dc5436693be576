import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TOOLING_DIRECTORIES = ['./dev', './e2e', './benchmarks'];

// Each directory of engine/src imports only those after it, and the files beside them.
const ENGINE_DIRECTORIES = [
  'merge',
  'coach',
  'activities',
  'adaptation',
  'plan',
  'logs',
  'rules',
  'schedule',
  'workouts',
  'zones',
  'units',
  'schemas',
];
const PLAN_DIRECTORIES = ['plan/commands', 'plan/week', 'plan/outline'];

/** Returns the zones that forbid each of directories to import those before it. */
function createOrderZones(directories) {
  const paths = directories.map((directory) => `./engine/src/${directory}`);
  return paths.slice(1).map((target, index) => ({ target, from: paths.slice(0, index + 1) }));
}

// Imports point one way: dev → mobile, server → engine.
const IMPORT_ZONES = [
  { target: './engine', from: ['./mobile', './server', ...TOOLING_DIRECTORIES] },
  { target: './mobile', from: ['./server', ...TOOLING_DIRECTORIES] },
  { target: './server', from: ['./mobile', ...TOOLING_DIRECTORIES] },
  { target: ['./mobile/src', './server/src'], from: './engine', except: ['./src/index.js'] },
  ...createOrderZones(ENGINE_DIRECTORIES),
  ...createOrderZones(PLAN_DIRECTORIES),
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
