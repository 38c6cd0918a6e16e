import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const WORKSPACES = ['rules', 'chart', 'backend', 'mobile', 'dev', 'e2e', 'bench'];

const WHOLE_TOOLKIT = {
  regex: '^es-toolkit$',
  message: 'Metro bundles all that is imported. Import one function, by its path.',
};

/** Holds a workspace's shipped code to the other workspaces that it may import. */
const mayImport = (workspace, allowed, alsoBarred = []) => {
  const barred = WORKSPACES.filter((name) => name !== workspace && !allowed.includes(name));
  const group = barred.flatMap((name) => [`@grassline/${name}`, `**/${name}/**`]);
  return {
    files: [`${workspace}/**/*.{js,jsx}`],
    ignores: ['**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group }, ...alsoBarred] }] },
  };
};

export default defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'chart/generated/',
    'chart/imported/',
    '**/test-results/',
  ]),
  expo,
  prettier,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: {
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-shadow': 'error',
      'prefer-const': 'error',
      'max-lines': ['error', 300],
      // These read every imported package, which takes minutes, and know nothing of `exports`.
      // Node and Metro report the same faults when the tests run.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/ignore': ['node_modules'] },
  },
  { files: ['**/__tests__/**'], languageOptions: { globals: globals.jest } },
  mayImport('rules', [], [{ group: ['node:*', 'react', 'react-native'] }, WHOLE_TOOLKIT]),
  mayImport('chart', ['rules']),
  mayImport('backend', ['rules', 'chart']),
  mayImport('mobile', ['rules', 'chart'], [WHOLE_TOOLKIT]),
  mayImport('dev', ['rules', 'chart', 'backend', 'mobile']),
  mayImport('e2e', ['dev']),
  {
    files: ['rules/**/*.js'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Rules take the time as an argument.' },
      ],
    },
  },
]);
